import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, HIGHLIGHT, SHADOW } from '../svg/color';
import {
  drawClipped,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRow,
  drawSeries,
  drawText,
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
  shadeSphere,
} from '../svg/gradients';
import { drawDisplay, drawIndicator, drawSlot } from '../svg/hardware';
import { drawBox, drawContactShadow, drawPlate } from '../svg/solids';
import { composeWallDevice } from './wiring-accessories';

export function drawMotionDetector({ color }: IllustrationOf<'motionDetector'>): Drawing {
  const plastic = COLORS[color];
  const wallPlate = drawBox([112, 58, 196, 250, 30], 22, plastic);
  const lensOutline = 'M92 216 H276 C276 300 236 340 184 340 S92 300 92 216z';
  const lens = drawPath(lensOutline, shadeSphere('#dde3ea'), getEdgeColor(COLORS.gray));
  const meridians = drawSeries(4, (index) =>
    drawEllipse([184, 216, 14 + index * 22, 124], 'none', addAlpha(SHADOW, 0.18)),
  );
  const parallels = drawRow(4, [0, 23], drawLine('M88 238 q96 34 192 0', addAlpha(SHADOW, 0.18), 1));
  const hoodShadow = drawRect([88, 226, 192, 40], blendColors([addAlpha(SHADOW, 0.4), addAlpha(SHADOW, 0)]));
  const lensFacets = drawClipped(lensOutline, [meridians, parallels, hoodShadow]);
  const sensorHead = drawBox([80, 94, 204, 140, 28], 30, plastic);
  const lightSensor =
    drawDisplay([146, 124, 72, 22, 11], COLORS.black) + drawIndicator([204, 135], 4.5, COLORS.red);
  const dial =
    drawEllipse([132, 190, 18], shadeRecess(plastic)) +
    drawPlate([118, 176, 28, 28, 14], COLORS.gray) +
    drawLine('M126 196 l12 -12', COLORS.anthracite, 3);
  return {
    parts: [
      drawContactShadow(200, 350, 135),
      wallPlate,
      lens,
      lensFacets,
      sensorHead,
      lightSensor,
      drawRow(3, [50, 0], dial),
    ],
    focus: [184, 240],
  };
}

export function drawSmokeAlarm(): Drawing {
  const edgeColor = getEdgeColor(COLORS.white);
  const wallShading = shadeCylinder(COLORS.white, 'plastic', HORIZONTAL);
  const mountingPlate = drawPath(
    'M46 216 v18 a154 96 0 0 0 308 0 v-18z',
    shadeCylinder(COLORS.gray, 'plastic', HORIZONTAL),
    edgeColor,
  );
  const housing = drawPath('M44 168 L38 218 a162 98 0 0 0 324 0 L356 168z', wallShading, edgeColor);
  const smokeInlets = drawSeries(21, (index) => {
    const angle = ((index + 1.5) / 23) * Math.PI;
    const width = 2 + 9 * Math.sin(angle);
    return drawSlot([
      200 + 157 * Math.cos(angle) - width / 2,
      178 + 96 * Math.sin(angle),
      width,
      28,
      width / 2,
    ]);
  });
  const cover = drawEllipse(
    [200, 168, 156, 94],
    blendShades(COLORS.white, [0.9, 0.3, -0.1], DIAGONAL),
    edgeColor,
  );
  const buttonWell = drawEllipse([200, 162, 66, 39], shadeRecess(COLORS.white));
  const testButton = drawEllipse([200, 160, 60, 35], shadeFace(COLORS.white), edgeColor);
  const print = drawGroup('translate(200 160) scale(1 0.62)', [
    drawText('TEST', [0, 9], 25, addAlpha(SHADOW, 0.45)),
  ]);
  const sounderSlots = drawLine(
    'M112 140 q-14 22 0 44 M96 134 q-18 28 0 56 M80 132 q-18 30 0 60',
    addAlpha(SHADOW, 0.55),
    4,
  );
  const shadow = drawEllipse([202, 290, 196, 76], createGlow(SHADOW, 0.45));
  return {
    parts: [
      shadow,
      mountingPlate,
      housing,
      smokeInlets,
      cover,
      buttonWell,
      testButton,
      print,
      sounderSlots,
      drawIndicator([302, 172], 7, COLORS.red),
    ],
    focus: [248, 208],
  };
}

export function drawRoomThermostat(): Drawing {
  const glassFront = drawDisplay([-97, -97, 194, 194, 10], COLORS.black);
  const scale = drawLine('M-51 51 A72 72 0 1 1 51 51', COLORS.anthracite, 8);
  const setPoint =
    drawLine('M-51 51 A72 72 0 0 1 36 -62', COLORS.orange, 8) +
    drawEllipse([36, -62, 9], shadeSphere(COLORS.white));
  const temperature = drawText('21.5°', [2, 13], 38, HIGHLIGHT);
  const buttons = drawLine('M-30 70 h16 M14 70 h16 M22 62 v16', COLORS.gray, 3);
  return composeWallDevice(COLORS.white, [glassFront, scale, setPoint, temperature, buttons]);
}
