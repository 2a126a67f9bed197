import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRow,
  drawSeries,
  type Drawing,
} from '../svg/elements';
import {
  blendColors,
  blendShades,
  createGlow,
  DIAGONAL,
  HORIZONTAL,
  shadeCylinder,
  shadeFace,
  shadeRecess,
} from '../svg/gradients';
import { drawDisplay, drawIndicator, drawSlot } from '../svg/hardware';
import {
  drawAtDepth,
  drawBox,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawMolding,
  drawNut,
  drawOnSideWall,
  drawPlate,
  drawWire,
} from '../svg/solids';

const CELL_COLOR = '#17306b';
const CELL_COLUMN_COUNT = 6;
const CELL_ROW_COUNT = 10;

function drawCellGrid(): string {
  const gapColor = addAlpha(HIGHLIGHT, 0.5);
  const [cellWidth, cellHeight] = [200 / CELL_COLUMN_COUNT, 292 / CELL_ROW_COUNT];
  const columnGaps = drawRow(
    CELL_COLUMN_COUNT - 1,
    [cellWidth, 0],
    drawLine(`M${6 + cellWidth} 6 v292`, gapColor, 1.2),
  );
  const cellCorners = drawRow(
    CELL_COLUMN_COUNT - 1,
    [cellWidth, 0],
    drawPath(`M${6 + cellWidth} ${2.5 + cellHeight} l3.5 3.5 -3.5 3.5 -3.5 -3.5z`, COLORS.white),
  );
  const rowGaps = drawRow(
    CELL_ROW_COUNT - 1,
    [0, cellHeight],
    drawLine(`M6 ${6 + cellHeight} h200`, gapColor, 1.2),
    cellCorners,
  );
  const busbars = drawRow(
    CELL_COLUMN_COUNT * 3,
    [cellWidth / 3, 0],
    drawLine('M11.5 6 v292', addAlpha(HIGHLIGHT, 0.16), 0.6),
  );
  return busbars + columnGaps + rowGaps;
}

export function drawSolarModule(): Drawing {
  const support = drawWire('M296 130 L346 330 H250', METALS.steel, 9);
  const frame = drawBox([0, 0, 212, 304, 3], 11, METALS.steel);
  const laminate = drawRect([6, 6, 200, 292], blendShades(CELL_COLOR, [0.22, 0, -0.45], DIAGONAL));
  const reflection = drawPath(
    'M120 6 h70 L6 230 V144z M200 6 h6 v14 L6 264 v-22z',
    addAlpha(HIGHLIGHT, 0.11),
  );
  const solarModule = drawGroup('matrix(1 0.05 -0.2 0.98 112 44)', [
    frame,
    laminate,
    drawCellGrid(),
    reflection,
  ]);
  return { parts: [drawContactShadow(200, 350, 190), support, solarModule], focus: [244, 132] };
}

function drawInverterConnectors(): string {
  const connector = drawGroup('translate(96 352) rotate(-90)', [
    drawCylinder([0, 18, 7], COLORS.black),
    drawCylinder([18, 50, 11], COLORS.black),
    drawGrooves([22, 40, 11], 3),
  ]);
  const dcConnectors = drawRow(4, [32, 0], connector);
  const acGland = drawGroup('translate(256 352) rotate(-90)', [
    drawCylinder([0, 20, 10], COLORS.gray),
    drawNut([18, 48, 21], COLORS.anthracite),
  ]);
  return dcConnectors + acGland;
}

function drawYieldDisplay(): string {
  const display = drawDisplay([102, 112, 148, 102, 12], COLORS.black);
  const yieldChart = drawSeries(9, (index) => {
    const height = 62 * Math.sin(((index + 1) / 10) * Math.PI) ** 2 + 4;
    return drawRect(
      [118 + index * 13.4, 198 - height, 9, height, 2],
      blendColors([COLORS.yellow, COLORS.orange]),
    );
  });
  const statusLights =
    drawIndicator([158, 232], 4.5, COLORS.green) +
    drawRow(2, [18, 0], drawEllipse([176, 232, 4.5], shadeRecess(COLORS.gray)));
  return display + yieldChart + statusLights;
}

export function drawInverter(): Drawing {
  const heatSink = drawAtDepth(36, [
    drawBox([60, 84, 236, 226, 10], 36, COLORS.anthracite),
    drawOnSideWall([296, 84], [drawRow(13, [0, 15], drawSlot([6, 20, 28, 6]))]),
  ]);
  const housing = drawBox([52, 78, 248, 238, 26], 38, COLORS.white);
  const connectionCover = drawPath(
    'M53 250 H299 v40 q0 25 -25 25 H78 q-25 0 -25 -25z',
    shadeFace(COLORS.blue),
  );
  const dcIsolator =
    drawPlate([244, 265, 34, 34, 17], COLORS.black) + drawLine('M261 272 v20', COLORS.red, 7);
  const conversionSymbol = drawLine(
    'M80 278 h20 M80 287 h20 M110 295 l12 -26 M132 283 q6 -12 12 0 t12 0',
    HIGHLIGHT,
    3,
  );
  return {
    parts: [
      drawContactShadow(200, 358, 180),
      heatSink,
      drawInverterConnectors(),
      housing,
      connectionCover,
      drawYieldDisplay(),
      dcIsolator,
      conversionSymbol,
    ],
    focus: [192, 196],
  };
}

function drawChargingPlug(): string {
  const plugNozzle = drawGroup('translate(322 146) rotate(-90)', [
    drawCylinder([0, 40, 28], COLORS.black),
    drawGroup('translate(40 0) scale(0.34 1)', [
      drawRing(6, drawEllipse([17, 0, 6], SHADOW, COLORS.gray)),
      drawEllipse([0, 0, 6], SHADOW, COLORS.gray),
    ]),
  ]);
  const plugHandle = drawMolding(
    'M289 138 q33 14 66 0 q2 30 -14 50 L337 250 q-15 10 -30 0 L303 188 q-16 -20 -14 -50z',
    COLORS.white,
    11,
  );
  const plugGrip = drawRect([314, 172, 16, 68, 8], shadeCylinder(COLORS.anthracite, 'plastic', HORIZONTAL));
  return plugNozzle + plugHandle + plugGrip;
}

export function drawWallbox({ color }: IllustrationOf<'wallbox'>): Drawing {
  const lightColor = '#4fe3a0';
  const cable = drawWire('M146 280 C146 376 330 380 322 244', COLORS.black, 15);
  const cableSleeve = drawRect([133, 280, 28, 28, 6], shadeCylinder(COLORS.black, 'plastic', HORIZONTAL));
  const housing = drawBox([52, 58, 176, 236, 40], 42, COLORS[color]);
  const glassFront = drawDisplay([70, 76, 140, 168, 26], getShade(COLORS.black, -0.3));
  const statusRing =
    drawEllipse([140, 148, 72], createGlow(lightColor, 0.35)) +
    drawLine('M98 148 a42 42 0 0 0 84 0 a42 42 0 0 0 -84 0', lightColor, 5);
  const chargeSymbol = drawPath('M146 122 L124 153 h14 l-4 22 22 -32 h-14z', HIGHLIGHT);
  const chargeGauge = drawRow(4, [18, 0], drawRect([107, 214, 12, 5, 2.5], lightColor));
  const cardReader = drawLine(
    'M132 263 q4 5 0 10 M139 259 q7 9 0 18 M146 256 q9 12 0 24',
    getShade(COLORS.gray, -0.2),
    2.5,
  );
  const station = [cableSleeve, housing, glassFront, statusRing, chargeSymbol, chargeGauge, cardReader];
  return {
    parts: [drawContactShadow(206, 360, 165), cable, ...station, drawChargingPlug()],
    focus: [156, 158],
  };
}
