import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRow,
  drawSeries,
  type Drawing,
} from '../svg/elements';
import { blendShades, createGlow, DIAGONAL, HORIZONTAL, shadeCylinder, shadeFace } from '../svg/gradients';
import { drawScrew } from '../svg/hardware';
import {
  drawBox,
  drawContactShadow,
  drawCylinder,
  drawOnSideWall,
  drawOnTopWall,
  drawWire,
} from '../svg/solids';
import { LIGHT_COLORS, shadeDiffuser } from './lamps';

export function drawLedPanel({ tone }: IllustrationOf<'ledPanel'>): Drawing {
  const edgeColor = getEdgeColor(COLORS.gray);
  const frameSide = drawPath(
    'M326 46 l14 6 V340 l-14 8z',
    blendShades(METALS.steel, [0.2, -0.25]),
    edgeColor,
  );
  const frame = drawPath(
    'M58 88 L326 46 V348 L58 318z',
    blendShades(COLORS.white, [0.3, -0.08, -0.2], DIAGONAL),
    edgeColor,
  );
  const miters = drawLine('M58 88 l13 12 M326 46 l-16 19 M326 348 l-16 -18 M58 318 l13 -12', edgeColor, 0.8);
  const diffuser = drawPath(
    'M71 100 L310 65 V330 L71 306z',
    blendShades(LIGHT_COLORS[tone], [0.5, 0.3, 0], DIAGONAL),
    edgeColor,
  );
  const glow = drawEllipse([186, 196, 150, 160], createGlow(HIGHLIGHT, 1));
  return {
    parts: [
      drawGroup('rotate(6 200 338)', [drawContactShadow(200, 338, 185)]),
      frameSide,
      frame,
      miters,
      diffuser,
      glow,
    ],
    focus: [262, 128],
  };
}

export function drawFloodlight({ tone }: IllustrationOf<'floodlight'>): Drawing {
  const bracket = drawWire('M62 220 V316 q0 20 20 20 H312 q20 0 20 -20 V200', COLORS.anthracite, 16);
  const foot = drawBox([140, 330, 104, 16, 4], 20, COLORS.anthracite);
  const housing = drawBox([40, 82, 284, 212, 18], 42, getShade(COLORS.black, 0.06));
  const coolingFins = drawOnTopWall(
    [62, 82],
    [drawRow(16, [15.5, 0], drawRect([0, 8, 6, 32], addAlpha(SHADOW, 0.6)))],
  );
  const pivot = drawOnSideWall([324, 200], [drawScrew([21, 0], 16)]);
  const reflector = drawRect([60, 102, 244, 172, 6], blendShades(METALS.steel, [-0.15, 0.5, 0.85]));
  const reflectorSides = drawPath(
    'M61 104 l45 34 v100 l-45 34z M303 104 l-45 34 v100 l45 34z',
    blendShades(METALS.steel, [-0.05, 0.9, 0.9, 0.2], HORIZONTAL),
  );
  const board = drawRect([106, 138, 152, 100, 3], shadeDiffuser(tone), getEdgeColor(METALS.steel));
  const chip = drawRect([117, 149, 12, 12, 2], getShade(COLORS.yellow, 0.25), addAlpha(COLORS.orange, 0.6));
  const chips = drawRow(4, [0, 22], drawRow(6, [23.6, 0], chip));
  const glow = drawEllipse([182, 188, 165, 125], createGlow(getShade(LIGHT_COLORS[tone], 0.5), 0.7));
  return {
    parts: [
      drawContactShadow(200, 350, 180),
      bracket,
      foot,
      housing,
      coolingFins,
      pivot,
      reflector,
      reflectorSides,
      board,
      chips,
      glow,
    ],
    focus: [252, 166],
  };
}

export function drawDownlight({ tone }: IllustrationOf<'downlight'>): Drawing {
  const springArm = drawLine('M92 -22 L140 -104 l18 10 L108 -10', getShade(METALS.steel, -0.25), 4);
  const springClip = springArm + drawLine('M130 -87 l10 -17 18 10 -10 17', COLORS.orange, 9);
  const springClips = springClip + drawGroup('scale(-1 1)', [springClip]);
  const heatSink = drawGroup('rotate(-90)', [drawCylinder([0, 104, 104, 88], COLORS.anthracite)]);
  const coolingFins = drawSeries(11, (index) => {
    const x = (index - 5) * 15.5;
    return drawLine(
      `M${x} ${-98 + Math.sqrt(88 ** 2 - x ** 2) * 0.34} L${x * 1.15} 0`,
      addAlpha(SHADOW, 0.5),
      5,
    );
  });
  const trimEdge = drawEllipse(
    [0, 34, 152, 88],
    shadeCylinder(COLORS.gray, 'plastic', HORIZONTAL),
    getEdgeColor(COLORS.gray),
  );
  const trim = drawEllipse([0, 42, 152, 88], shadeFace(COLORS.white), getEdgeColor(COLORS.white));
  const reflector = drawEllipse(
    [0, 42, 118, 66],
    shadeCylinder(getShade(METALS.steel, 0.3), 'metal', HORIZONTAL),
    getEdgeColor(COLORS.white),
  );
  const diffuser = drawEllipse([0, 33, 102, 55], shadeDiffuser(tone));
  const glow = drawEllipse([0, 44, 160, 104], createGlow(getShade(LIGHT_COLORS[tone], 0.6), 0.6));
  const downlight = drawGroup('translate(200 194) rotate(-14)', [
    springClips,
    heatSink,
    coolingFins,
    trimEdge,
    trim,
    reflector,
    diffuser,
    glow,
  ]);
  return { parts: [drawContactShadow(200, 346, 155), downlight], focus: [254, 164] };
}
