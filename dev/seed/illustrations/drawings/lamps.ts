import type { IllustrationOf, LampTone } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRing,
  drawRow,
  drawText,
  type Definition,
  type Drawing,
} from '../svg/elements';
import { blendShades, createGlow, createRadialGradient, HORIZONTAL, shadeCylinder } from '../svg/gradients';
import { drawCap, drawContactShadow, drawCylinder, drawGrooves, drawOnDiagonal } from '../svg/solids';

export const LIGHT_COLORS: Record<LampTone, string> = {
  warm: '#ffcd70',
  neutral: '#ffeebc',
  daylight: '#bfdfff',
};

export function shadeDiffuser(tone: LampTone): Definition {
  const color = LIGHT_COLORS[tone];
  return createRadialGradient(
    [
      [0.1, HIGHLIGHT],
      [0.65, getShade(color, 0.62)],
      [1, getShade(color, 0.1)],
    ],
    [0.42, 0.36],
  );
}

export function drawLedBulb({ tone }: IllustrationOf<'ledBulb'>): Drawing {
  const halo = drawEllipse([200, 140, 170, 140], createGlow(LIGHT_COLORS[tone], 0.9));
  const footContact = drawCylinder([0, 16, 14, 30], COLORS.black);
  const screwBase = drawCylinder([16, 68, 37], METALS.steel, 'metal') + drawGrooves([22, 66, 37], 4);
  const cap = drawGroup('translate(200 354) rotate(-90)', [footContact, screwBase]);
  const globe = drawEllipse([200, 140, 100], shadeDiffuser(tone), getEdgeColor(LIGHT_COLORS[tone]));
  const heatSink = drawPath(
    'M103 164 Q200 196 297 164 C288 210 248 228 243 286 Q240 300 200 302 Q160 300 157 286 C152 228 112 210 103 164z',
    blendShades(COLORS.white, [-0.16, 0.1, 0.8, 0.2, -0.12, -0.26, -0.2], HORIZONTAL),
    getEdgeColor(COLORS.white),
  );
  const reflection = drawLine('M124 116 A80 80 0 0 1 172 64', addAlpha(HIGHLIGHT, 0.85), 8);
  const print = drawText('LED', [200, 232], 20, addAlpha(SHADOW, 0.35));
  return {
    parts: [drawContactShadow(200, 362, 90), halo, cap, globe, heatSink, reflection, print],
    focus: [200, 256],
  };
}

export function drawLedSpot({ tone }: IllustrationOf<'ledSpot'>): Drawing {
  const pin =
    drawCylinder([-156, -140, 13], METALS.steel, 'metal') +
    drawCylinder([-140, -110, 7], METALS.steel, 'metal');
  const pins = drawGroup('translate(0 -24)', [drawRow(2, [0, 48], pin)]);
  const base = drawCylinder([-104, -44, 47], COLORS.white);
  const body = drawPath(
    'M-54 -50 C-30 -60 -10 -112 62 -116 V116 C-10 112 -30 60 -54 50 a20 50 0 0 1 0 -100z',
    shadeCylinder(COLORS.white),
    getEdgeColor(COLORS.white),
  );
  const bezel = drawEllipse([0, 0, 118], shadeCylinder(METALS.steel, 'metal'), getEdgeColor(METALS.steel));
  const lens = drawEllipse([0, 0, 101], shadeDiffuser(tone), getEdgeColor(METALS.steel));
  const facetColor = addAlpha(getShade(LIGHT_COLORS[tone], -0.3), 0.45);
  const facets = drawRing(
    18,
    drawEllipse([82, 0, 13], addAlpha(HIGHLIGHT, 0.35), facetColor),
    drawEllipse([57, 0, 9], addAlpha(HIGHLIGHT, 0.5), facetColor),
  );
  const emitter = drawEllipse([0, 0, 38], shadeDiffuser(tone), facetColor);
  const front = drawGroup('translate(66 0) scale(0.58 1)', [bezel, lens, facets, emitter]);
  return {
    parts: [drawContactShadow(196, 342, 145), drawOnDiagonal([pins, base, body, front])],
    focus: [238, 162],
  };
}

export function drawLedTube({ tone }: IllustrationOf<'ledTube'>): Drawing {
  const light = LIGHT_COLORS[tone];
  const halo = drawEllipse([0, 0, 210, 84], createGlow(light, 0.9));
  const pins = drawRow(2, [0, 24], drawCylinder([0, 24, 3.5], METALS.brass, 'metal'));
  const rearCap =
    drawGroup('translate(-208 -12)', [pins]) + drawCylinder([-180, -148, 28], METALS.steel, 'metal');
  const diffuser = drawPath(
    'M150 -27 H-148 a9 27 0 0 0 0 54 H150z',
    blendShades(light, [0.1, 0.9, 1, 0.6, 0.2, -0.12]),
    getEdgeColor(light),
  );
  const frontCap =
    drawCylinder([148, 180, 28], METALS.steel, 'metal') +
    drawCap(180, 23, COLORS.white) +
    drawGroup('translate(180 -12)', [pins]);
  return {
    parts: [drawContactShadow(170, 354, 150), drawOnDiagonal([halo, rearCap, diffuser, frontCap])],
    focus: [288, 120],
  };
}
