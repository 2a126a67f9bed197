import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  drawRow,
  type Drawing,
  type Point,
} from '../svg/elements';
import { DIAGONAL, shadeCylinder, shadeFace } from '../svg/gradients';
import { drawScrew, drawSlot } from '../svg/hardware';
import { drawContactShadow, drawCylinder, drawGrooves, drawMolding, drawPlate } from '../svg/solids';

const RUBBER_COLOR = COLORS.black;

function drawBadge([x, y]: Point): string {
  const plate = drawPath('M0 0 h78 l-7 30 h-78z', shadeFace(RUBBER_COLOR));
  const chevrons = drawRow(3, [16, 0], drawPath('M12 7 h9 l7 8 -11 8 h-9 l11 -8z', COLORS.white));
  return drawGroup(`translate(${x} ${y})`, [plate, chevrons]);
}

function drawDrillSpindle(): string {
  const torqueRing =
    drawCylinder([236, 264, 38, 35], RUBBER_COLOR) +
    drawRow(5, [0, 12], drawLine('M233 -24 h9', COLORS.white, 2));
  const chuck =
    drawCylinder([264, 272, 29], METALS.steel, 'metal') +
    drawCylinder([272, 308, 29, 25], COLORS.anthracite) +
    drawGrooves([278, 304, 28, 26], 5);
  const bit =
    drawCylinder([308, 320, 17, 9], METALS.steel, 'metal') +
    drawCylinder([320, 366, 5.5], METALS.brass, 'metal');
  const flutes = drawRow(4, [9, 0], drawLine('M328 4 l7 -8', addAlpha(SHADOW, 0.55), 2.2));
  return drawGroup('translate(0 103)', [torqueRing, chuck, bit, flutes]);
}

function drawBatteryPack(): string {
  const battery = drawMolding(
    'M78 300 H212 q16 2 20 20 v22 q0 10 -10 10 H80 q-10 0 -10 -10 V310 q0 -10 8 -10z',
    RUBBER_COLOR,
    9,
  );
  const batteryLatch = drawPlate([196, 314, 26, 16, 4], COLORS.red);
  const chargeGauge = drawRow(3, [16, 0], drawRect([90, 322, 12, 6, 2], getShade(COLORS.green, 0.35)));
  return battery + batteryLatch + chargeGauge;
}

export function drawCordlessDrill({ color }: IllustrationOf<'cordlessDrill'>): Drawing {
  const trigger = drawMolding('M170 146 h34 q-8 18 0 38 q-16 8 -38 2z', COLORS.red, 6);
  const housing = drawMolding(
    'M72 56 H196 q26 2 40 12 V138 q-16 10 -48 12 q-10 20 -8 42 q-10 8 -12 24 L158 268 q4 12 44 16 q12 2 12 20 H76 q-4 -20 12 -34 L110 176 q4 -26 -36 -30 q-26 -2 -26 -44 q0 -46 24 -46z',
    COLORS[color],
  );
  const grip = drawMolding(
    'M100 152 q40 2 48 26 q2 30 -14 88 q-20 10 -47 5 L109 178 q2 -16 -9 -26z',
    RUBBER_COLOR,
    9,
  );
  const gripTexture = drawRow(7, [-2.6, 11], drawLine('M119 186 l18 3', addAlpha(HIGHLIGHT, 0.14), 2.5));
  const rearCap = drawMolding('M78 56 q-12 44 0 90 q-34 0 -34 -44 q0 -48 34 -46z', RUBBER_COLOR, 9);
  const vents = drawRow(4, [0, 13], drawSlot([86, 79, 26, 5, 2.5]));
  const badge = drawBadge([132, 86]);
  const gearSelector = drawPlate([150, 48, 38, 12, 4], COLORS.red);
  const body = [gearSelector, trigger, housing, grip, gripTexture, rearCap, vents, badge];
  return {
    parts: [drawContactShadow(166, 355, 150), ...body, drawDrillSpindle(), drawBatteryPack()],
    focus: [226, 128],
  };
}

function drawHammerSpindle(): string {
  const sideHandle = drawGroup('translate(58 140) rotate(-90)', [
    drawCylinder([0, 8, 22], RUBBER_COLOR),
    drawCylinder([8, 88, 17], RUBBER_COLOR),
    drawGrooves([18, 84, 17], 7),
    drawCylinder([88, 94, 24], RUBBER_COLOR),
    drawCylinder([94, 116, 11], COLORS.anthracite),
  ]);
  const collar = drawCylinder([52, 72, 32], METALS.steel, 'metal');
  const chuck =
    drawCylinder([72, 112, 27], RUBBER_COLOR) +
    drawGrooves([82, 108, 27], 3) +
    drawCylinder([112, 128, 22, 14], RUBBER_COLOR);
  const bit =
    drawCylinder([128, 208, 7], METALS.steel, 'metal') +
    drawRow(6, [10.5, 0], drawLine('M143 5.5 l8 -11', addAlpha(SHADOW, 0.6), 3));
  return sideHandle + collar + chuck + bit;
}

export function drawRotaryHammer({ color }: IllustrationOf<'rotaryHammer'>): Drawing {
  const cordSleeve = drawGroup('translate(-152 146) rotate(-90)', [
    drawCylinder([0, 44, 7, 13], RUBBER_COLOR),
    drawGrooves([6, 38, 8, 12], 4),
  ]);
  const trigger = drawMolding('M-146 -6 h20 q6 20 -2 42 h-18z', COLORS.red, 5);
  const housing = drawMolding(
    'M-150 -42 H-20 V104 q0 18 -18 18 H-84 q-12 0 -18 -14 H-156 q-24 0 -24 -26 V-10 q0 -32 30 -32z M-130 -10 q-10 0 -10 12 V66 q0 12 12 12 h14 q12 0 12 -12 V2 q0 -12 -12 -12z',
    COLORS[color],
    12,
  );
  const grip = drawMolding('M-160 -38 q-24 6 -24 32 V82 q0 22 24 26 q8 -70 0 -146z', RUBBER_COLOR, 8);
  const gearCase = drawMolding(
    'M-76 -46 H10 q24 2 40 16 V30 q-20 14 -52 16 H-56 q-14 -40 -20 -92z',
    COLORS.anthracite,
    12,
  );
  const modeDial =
    drawPlate([-36, -20, 42, 42, 21], RUBBER_COLOR) + drawLine('M-25 11 l20 -20', COLORS.red, 8);
  const vents = drawRow(4, [0, 12], drawSlot([-84, 62, 48, 5, 2.5]));
  const hammer = drawGroup('translate(194 158) rotate(-22) scale(0.92)', [
    cordSleeve,
    trigger,
    housing,
    grip,
    gearCase,
    modeDial,
    vents,
    drawHammerSpindle(),
  ]);
  return { parts: [drawContactShadow(190, 346, 160), hammer], focus: [204, 168] };
}

function drawCuttingDisk(): string {
  const blade = drawEllipse(
    [0, 0, 90],
    shadeCylinder(getShade(METALS.steel, 0.2), 'metal', DIAGONAL),
    getEdgeColor(METALS.steel),
  );
  const segments = drawRing(16, drawLine('M76 0 H89', COLORS.anthracite, 3));
  const bladeLabel =
    drawEllipse([0, 0, 54], shadeFace(COLORS.yellow)) + drawEllipse([0, 0, 36], shadeFace(RUBBER_COLOR));
  const flangeNut =
    drawPlate([-22, -22, 44, 44, 22], METALS.steel) + drawRing(4, drawEllipse([13, 0, 3], RUBBER_COLOR));
  const guard = drawMolding('M-92 38 A99 99 0 0 1 70 -70 L26 -26 A37 37 0 0 0 -34 14z', COLORS.anthracite, 8);
  return drawGroup('translate(84 54) scale(1 0.8)', [blade, segments, bladeLabel, flangeNut, guard]);
}

export function drawAngleGrinder({ color }: IllustrationOf<'angleGrinder'>): Drawing {
  const cordSleeve = drawCylinder([-206, -160, 8, 14], RUBBER_COLOR) + drawGrooves([-200, -164, 9, 13], 5);
  const rearGrip = drawMolding('M-146 -33 H-90 V33 H-146 q-22 0 -22 -33 t22 -33z', RUBBER_COLOR, 12);
  const motorHousing = drawMolding(
    'M-112 -34 Q-60 -34 -36 -41 H36 V41 H-36 Q-60 34 -98 34z',
    COLORS[color],
    18,
  );
  const vents = drawRow(4, [0, 11], drawSlot([-150, -19, 30, 4, 2]));
  const slideSwitch = drawPlate([-28, -49, 44, 13, 5], RUBBER_COLOR);
  const badge = drawBadge([-58, -14]);
  const sideHandle = drawGroup('translate(72 -30) rotate(-90)', [
    drawCylinder([0, 16, 10], METALS.steel, 'metal'),
    drawCylinder([16, 22, 25], RUBBER_COLOR),
    drawCylinder([22, 98, 15, 18], RUBBER_COLOR),
    drawGrooves([34, 92, 15, 18], 6),
  ]);
  const gearHead =
    drawMolding('M34 -41 H76 q42 4 44 44 q0 22 -24 24 L34 41z', METALS.steel, 14) +
    drawRow(2, [0, 50], drawScrew([46, -25], 6));
  const spindleLock = drawPlate([74, -18, 24, 24, 12], COLORS.red);
  const grinder = drawGroup('translate(198 200) rotate(-34) scale(0.98)', [
    cordSleeve,
    rearGrip,
    slideSwitch,
    drawCuttingDisk(),
    motorHousing,
    vents,
    badge,
    sideHandle,
    gearHead,
    spindleLock,
  ]);
  return { parts: [drawContactShadow(190, 336, 170), grinder], focus: [268, 180] };
}
