import type { IllustrationOf } from '../illustration';
import { COLORS, getShade, HIGHLIGHT, METALS } from '../svg/color';
import { drawGroup, drawLine, drawRect, drawRow, drawText, type Drawing } from '../svg/elements';
import { drawIndicator, drawScrew, drawSlot } from '../svg/hardware';
import {
  drawAtDepth,
  drawBox,
  drawCap,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawNut,
  drawOnDiagonal,
  drawOnSideWall,
  drawOnTopWall,
  drawPlate,
  drawWire,
} from '../svg/solids';
import { HOUSING_COLOR } from './din-module';

export function drawContactor({ rating }: IllustrationOf<'contactor'>): Drawing {
  const housing = drawBox([76, 94, 184, 254, 8], 96, COLORS.anthracite);
  const vents = drawOnSideWall([260, 94], [drawRow(8, [0, 20], drawSlot([24, 52, 52, 7, 3]))]);
  const wireEntries = drawOnTopWall([76, 94], [drawRow(4, [43, 0], drawSlot([14, 12, 27, 26, 3]))]);
  const terminals = drawRow(4, [43, 0], drawScrew([103, 134], 16), drawScrew([103, 322], 16));
  const markings = ['L1', 'L2', 'L3', 'A1'].map((marking, index) =>
    drawText(marking, [103 + index * 43, 112], 11, COLORS.white),
  );
  const cover = drawBox([76, 164, 184, 118, 6], 24, HOUSING_COLOR);
  const stripe = drawRect([78, 176, 180, 12], COLORS.teal);
  const armature = drawSlot([128, 238, 80, 30, 4]) + drawBox([148, 245, 34, 21, 3], 7, COLORS.orange);
  const front = drawAtDepth(-24, [cover, stripe, drawText(rating, [168, 224], 28, COLORS.black), armature]);
  return {
    parts: [drawContactShadow(204, 350, 180), housing, vents, wireEntries, terminals, ...markings, front],
    focus: [160, 190],
  };
}

export function drawPowerSupply({ rating }: IllustrationOf<'powerSupply'>): Drawing {
  const housing = drawBox([84, 98, 128, 254, 6], 122, METALS.steel);
  const sideVents = drawOnSideWall(
    [212, 98],
    [drawRow(2, [0, 132], drawRow(7, [14, 0], drawSlot([16, 26, 6, 70, 3])))],
  );
  const topVents = drawOnTopWall([84, 98], [drawRow(6, [0, 17], drawSlot([16, 14, 96, 7, 3]))]);
  const frontPanel = drawPlate([84, 98, 128, 254, 6], getShade(COLORS.blue, -0.2));
  const terminalStrip =
    drawBox([91, 116, 106, 38, 4], 9, getShade(COLORS.green, 0.12)) +
    drawRow(4, [25, 0], drawScrew([106.5, 135], 10.5));
  const print =
    drawText(rating, [148, 210], Math.min(36, 150 / rating.length), HIGHLIGHT) +
    drawLine('M128 224 h40 M128 232 h8 m8 0 h8 m8 0 h8', HIGHLIGHT, 2.5);
  const voltageTrimmer =
    drawPlate([162, 254, 26, 26, 13], COLORS.white) + drawLine('M169 273 l12 -12', COLORS.anthracite, 3);
  const statusLight = drawIndicator([120, 267], 7, getShade(COLORS.green, 0.2));
  return {
    parts: [
      drawContactShadow(200, 352, 165),
      housing,
      sideVents,
      topVents,
      frontPanel,
      drawRow(2, [0, 186], terminalStrip),
      print,
      voltageTrimmer,
      statusLight,
    ],
    focus: [176, 176],
  };
}

export function drawProximitySensor(): Drawing {
  const cable = drawWire('M-130 0 H-150 C-200 0 -190 70 -140 84 S-70 110 -50 140', COLORS.black, 17);
  const strainRelief =
    drawCylinder([-146, -108, 13, 20], COLORS.black) + drawGrooves([-140, -112, 14, 19], 4);
  const indicatorRing = drawCylinder([-110, -86, 36], COLORS.yellow);
  const rearThread = drawCylinder([-88, -6, 40], METALS.steel, 'metal') + drawGrooves([-82, -6, 40], 12);
  const lockNuts = drawRow(
    2,
    [40, 0],
    drawNut([-12, 8, 60], METALS.steel),
    drawCylinder([8, 34, 40], METALS.steel, 'metal'),
    drawGrooves([10, 34, 40], 4),
  );
  const frontThread = drawCylinder([72, 138, 40], METALS.steel, 'metal') + drawGrooves([74, 138, 40], 10);
  const sensingFace =
    drawCylinder([138, 168, 37], COLORS.orange) + drawCap(168, 22, getShade(COLORS.orange, 0.15));
  const sensor = drawOnDiagonal([
    cable,
    strainRelief,
    indicatorRing,
    rearThread,
    lockNuts,
    frontThread,
    sensingFace,
  ]);
  return {
    parts: [drawContactShadow(190, 358, 145), drawGroup('translate(0 -8)', [sensor])],
    focus: [258, 138],
  };
}
