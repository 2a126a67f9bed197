import type { IllustrationOf } from '../illustration';
import { COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRing,
  drawRow,
  drawText,
  type Drawing,
} from '../svg/elements';
import { blendShades, shadeCylinder, shadeSphere } from '../svg/gradients';
import { drawDisplay, drawHole } from '../svg/hardware';
import {
  drawBox,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawMolding,
  drawOnDiagonal,
  drawPlate,
  drawWire,
} from '../svg/solids';

export function drawScrewdriver(): Drawing {
  const handle = drawMolding(
    'M-170 -32 C-130 -42 -90 -36 -58 -24 q16 4 28 -8 q12 -2 12 10 V22 q0 12 -12 10 q-12 -12 -28 -8 C-90 36 -130 42 -170 32 q-26 -6 -26 -32 t26 -32z',
    COLORS.red,
    17,
  );
  const softGrip = drawMolding(
    'M-160 -18 Q-116 -26 -72 -12 q12 12 0 24 Q-116 26 -160 18 q-18 -18 0 -36z',
    COLORS.yellow,
    7,
  );
  const print = drawText('1000 V', [-118, 6], 17, COLORS.black);
  const collar = drawCylinder([-18, -4, 19, 15], COLORS.yellow);
  const insulatedShaft = drawCylinder([-4, 156, 10.5], COLORS.red);
  const blade = drawPath(
    'M156 -7 h14 l14 -4 24 3 V8 l-24 3 -14 -4 h-14 q-4 -7 0 -14z',
    shadeCylinder(getShade(METALS.steel, -0.3), 'metal'),
    getEdgeColor(METALS.steel),
  );
  return {
    parts: [
      drawContactShadow(165, 350, 145),
      drawOnDiagonal([handle, softGrip, print, collar, insulatedShaft, blade]),
    ],
    focus: [136, 256],
  };
}

export function drawPliers(): Drawing {
  const shank = drawMolding('M70 10 L0 42 l-8 -22 L56 -16z', getShade(METALS.steel, -0.2), 6);
  const handle = drawMolding(
    'M14 14 l12 40 q-6 8 -16 -2 C-50 78 -110 78 -168 62 q-16 -16 2 -28 C-110 44 -56 42 14 14z',
    COLORS.red,
    11,
  );
  const softGrip = drawMolding(
    'M-18 40 C-60 56 -104 56 -148 48 q-6 5 0 9 C-104 68 -58 68 -14 50z',
    COLORS.yellow,
    4,
  );
  const jaw = drawMolding('M50 1 H178 q4 8 -2 15 L112 36 Q70 46 50 22z', METALS.steel, 8);
  const serration = drawRow(7, [5, 0], drawLine('M144 1 v5', COLORS.anthracite, 1.6));
  const pipeGrip = drawPath('M116 0 q12 16 24 0z', COLORS.black);
  const cuttingEdge = drawPath('M92 1 h22 l-5 16 h-14z', blendShades(METALS.steel, [0.8, -0.5]));
  const half = [shank, jaw, serration, pipeGrip, cuttingEdge, handle, softGrip];
  const joint =
    drawPlate([40, -27, 54, 54, 27], METALS.steel) +
    drawEllipse([67, 0, 13], shadeCylinder(METALS.steel, 'metal'), getEdgeColor(METALS.steel));
  const pliers = drawOnDiagonal([drawGroup('scale(1 -1)', half), ...half, joint]);
  return {
    parts: [drawContactShadow(186, 354, 145), drawGroup('translate(12 -12)', [pliers])],
    focus: [270, 134],
  };
}

function drawTestProbe(x: number, color: string): string {
  const grip = drawCylinder([0, 104, 7, 10], color) + drawGrooves([60, 100, 9, 10], 6);
  const fingerGuard = drawCylinder([104, 109, 15], color) + drawCylinder([109, 136, 8, 5], color);
  return drawGroup(`translate(${x} 250) rotate(-90)`, [
    grip,
    fingerGuard,
    drawCylinder([136, 176, 2.8, 1.4], METALS.steel, 'metal'),
  ]);
}

function drawRangeSelector(): string {
  const rangeMarks = drawRing(14, drawLine('M0 -49 v-5', COLORS.white, 2.5));
  const rangeKnob =
    drawPlate([-41, -41, 82, 82, 41], COLORS.anthracite) +
    drawPlate([-10, -40, 20, 80, 9], COLORS.black) +
    drawLine('M0 -33 v16', HIGHLIGHT, 4);
  return drawGroup('translate(152 232) rotate(51)', [rangeMarks, rangeKnob]);
}

export function drawMultimeter({ color }: IllustrationOf<'multimeter'>): Drawing {
  const holster = drawBox([62, 50, 180, 298, 30], 28, COLORS[color]);
  const frontPanel = drawPlate([76, 64, 152, 270, 18], getShade(COLORS.black, 0.06));
  const display =
    drawDisplay([88, 80, 128, 62, 6], '#c5d6c0') + drawText('230.0', [152, 125], 36, COLORS.black);
  const buttons = [COLORS.yellow, COLORS.gray, COLORS.gray, COLORS.blue].map((buttonColor, index) =>
    drawPlate([89 + index * 33, 152, 27, 14, 5], buttonColor),
  );
  const jacks = [COLORS.red, COLORS.anthracite, COLORS.red].map(
    (jackColor, index) =>
      drawEllipse([110 + index * 42, 310, 13], shadeSphere(jackColor)) +
      drawHole([110 + index * 42, 310], 8, jackColor),
  );
  const leads =
    drawWire('M152 310 C160 384 336 384 336 248', COLORS.black, 8) +
    drawWire('M194 310 C214 356 298 350 298 248', COLORS.red, 8);
  const probes = drawTestProbe(298, COLORS.red) + drawTestProbe(336, COLORS.black);
  return {
    parts: [
      drawContactShadow(180, 354, 160),
      holster,
      frontPanel,
      display,
      ...buttons,
      drawRangeSelector(),
      ...jacks,
      leads,
      probes,
    ],
    focus: [160, 164],
  };
}
