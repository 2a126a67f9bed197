import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawRow,
  drawSeries,
  drawText,
  type Drawing,
} from '../svg/elements';
import { blendShades, createRadialGradient, DIAGONAL, shadeFace, shadeSphere } from '../svg/gradients';
import {
  drawBox,
  drawCap,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawPlate,
  drawWire,
} from '../svg/solids';
import { HOUSING_COLOR } from './din-module';

export function drawSatelliteDish({ color }: IllustrationOf<'satelliteDish'>): Drawing {
  const paint = COLORS[color];
  const mast = drawGroup('translate(146 352) rotate(-90)', [
    drawCylinder([0, 7, 44], METALS.steel),
    drawCylinder([7, 130, 13], METALS.steel, 'metal'),
  ]);
  const back = drawEllipse([-9, 0, 116, 136], blendShades(paint, [-0.1, -0.5]), getEdgeColor(paint));
  const rim = drawEllipse([0, 0, 114, 138], blendShades(paint, [0.5, 0.05], DIAGONAL), getEdgeColor(paint));
  const bowl = drawEllipse(
    [0, 0, 108, 132],
    createRadialGradient(
      [
        [0, getShade(paint, 0.4)],
        [0.65, paint],
        [1, getShade(paint, -0.22)],
      ],
      [0.68, 0.68],
    ),
  );
  const bolts = drawRow(
    2,
    [0, 44],
    drawRow(2, [34, 0], drawEllipse([-26, -4, 4], shadeSphere(METALS.steel), getEdgeColor(paint))),
  );
  const reflector = drawGroup('translate(168 170) rotate(-20)', [back, rim, bowl, bolts]);
  const feedArm = drawWire('M204 296 L322 264 q10 -3 8 -14 L324 216', METALS.steel, 14);
  const converter = drawGroup('translate(322 208) rotate(18) scale(-1 1)', [
    drawPlate([-36, -17, 32, 50, 7], COLORS.gray),
    drawCylinder([-8, 14, 12], COLORS.anthracite),
    drawCylinder([14, 32, 14, 22], COLORS.gray),
    drawCylinder([32, 42, 23], COLORS.white),
  ]);
  return {
    parts: [drawContactShadow(170, 360, 140), mast, feedArm, reflector, converter],
    focus: [262, 214],
  };
}

export function drawLnb({ outputCount }: IllustrationOf<'lnb'>): Drawing {
  const pitch = Math.min(44, 120 / outputCount);
  const radius = Math.min(14, pitch * 0.4);
  const outputs = drawSeries(outputCount, (index) =>
    drawGroup(`translate(${116 + (index - (outputCount - 1) / 2) * pitch} 338) rotate(-90)`, [
      drawCylinder([0, 52, radius], METALS.brass, 'metal'),
      drawGrooves([4, 34, radius], 6),
    ]),
  );
  const housing = drawBox([44, 92, 134, 202, 26], 30, HOUSING_COLOR);
  const label =
    drawRect([62, 196, 98, 72, 8], shadeFace(COLORS.blue)) + drawText('LNB', [111, 242], 28, HIGHLIGHT);
  const signalSymbol = drawLine(
    'M94 150 a16 16 0 0 1 16 16 M94 136 a30 30 0 0 1 30 30 M94 122 a44 44 0 0 1 44 44 M95 165 h0.1',
    addAlpha(SHADOW, 0.3),
    6,
  );
  const neck = drawCylinder([194, 262, 36], HOUSING_COLOR);
  const feedHorn = drawCylinder([256, 300, 37, 66], HOUSING_COLOR);
  const feedCap = drawCylinder([298, 334, 71], COLORS.anthracite) + drawCap(335, 61, COLORS.white);
  const feed = drawGroup('translate(0 142)', [neck, feedHorn, feedCap]);
  return {
    parts: [drawContactShadow(170, 350, 155), outputs, housing, label, signalSymbol, feed],
    focus: [126, 254],
  };
}
