import type { IllustrationOf } from '../illustration';
import { COLORS, getEdgeColor, getShade, METALS } from '../svg/color';
import {
  drawClipped,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawRing,
  drawRow,
  drawSeries,
  type Drawing,
  type Point,
} from '../svg/elements';
import { blendShades, shadeFace, shadeRecess } from '../svg/gradients';
import { drawScrew } from '../svg/hardware';
import {
  drawAtDepth,
  drawBox,
  drawContactShadow,
  drawOnSideWall,
  drawOnTopWall,
  drawPlate,
} from '../svg/solids';

export function drawCavityWallBox(): Drawing {
  const plastic = COLORS.orange;
  const body = drawBox([-116, -116, 232, 232, 116], 92, plastic);
  const flange = drawBox([-124, -124, 248, 248, 124], 5, plastic);
  const innerWall = drawEllipse([0, 0, 108], blendShades(plastic, [-0.55, -0.3, 0.05], [0.7, 0, 0.3, 1]));
  const knockout = drawRect([-17, -80, 34, 44, 14], getShade(plastic, -0.3), getShade(plastic, 0.15));
  const bottom = drawAtDepth(62, [
    drawEllipse([0, 0, 98], blendShades(plastic, [-0.5, -0.22, -0.05]), getEdgeColor(plastic)),
    drawRing(6, knockout),
  ]);
  const interior = drawClipped('M-108 0 a108 108 0 0 0 216 0 a108 108 0 0 0 -216 0z', [innerWall, bottom]);
  const clampScrews = drawRow(
    2,
    [0, 192],
    drawPlate([-19, -116, 38, 40, 17], plastic),
    drawScrew([0, -96], 14),
  );
  const deviceScrews = drawRow(
    2,
    [198, 0],
    drawPlate([-116, -15, 34, 30, 14], plastic),
    drawScrew([-99, 0], 10),
  );
  const clampLug = drawAtDepth(44, [drawBox([106, -34, 20, 34, 3], 16, METALS.steel)]);
  const box = drawGroup('translate(162 220)', [body, clampLug, flange, interior, clampScrews, deviceScrews]);
  return { parts: [drawContactShadow(196, 346, 160), box], focus: [208, 170] };
}

function drawMembrane([x, y]: Point, radius: number, color: string): string {
  const seal = drawEllipse([x, y, radius], shadeRecess(color), getEdgeColor(color));
  const steps = drawSeries(3, (index) =>
    drawEllipse([x, y, radius * (0.82 - index * 0.26)], shadeFace(getShade(color, 0.3)), getEdgeColor(color)),
  );
  return seal + steps;
}

export function drawJunctionBox({ color }: IllustrationOf<'junctionBox'>): Drawing {
  const plastic = COLORS[color];
  const base = drawBox([52, 108, 226, 226, 24], 92, plastic);
  const sideEntries = drawOnSideWall([278, 108], [drawRow(2, [0, 86], drawMembrane([48, 70], 30, plastic))]);
  const topEntries = drawOnTopWall([52, 108], [drawRow(2, [86, 0], drawMembrane([70, 48], 28, plastic))]);
  const lid = drawBox([38, 112, 232, 232, 26], 14, getShade(plastic, 0.12));
  const labelField =
    drawRect([90, 164, 128, 128, 14], shadeRecess(plastic)) +
    drawRect([92, 166, 125, 125, 13], shadeFace(plastic));
  const warningSymbol = drawPath(
    'M163 192 L132 236 h20 l-7 32 32 -48 h-21z',
    getShade(plastic, -0.32),
    getShade(plastic, 0.4),
  );
  const lidScrews = drawRow(2, [0, 172], drawRow(2, [172, 0], drawScrew([68, 142], 13)));
  return {
    parts: [
      drawContactShadow(196, 346, 190),
      base,
      sideEntries,
      topEntries,
      lid,
      labelField,
      warningSymbol,
      lidScrews,
    ],
    focus: [258, 164],
  };
}
