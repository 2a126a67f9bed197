import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from '../svg/color';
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
  HORIZONTAL,
  shadeCylinder,
  shadeFace,
  shadeRecess,
} from '../svg/gradients';
import { drawHole, drawSlot } from '../svg/hardware';
import {
  drawAtDepth,
  drawBore,
  drawBox,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawMolding,
  drawOnDiagonal,
  drawOnSideWall,
  drawPlate,
} from '../svg/solids';
import { HOUSING_COLOR } from './din-module';

const LEVER_PITCH = 62;
const CLEAR_PLASTIC_COLOR = '#ccd5dc';

export function drawLeverConnector({ conductorCount }: IllustrationOf<'leverConnector'>): Drawing {
  const width = conductorCount * LEVER_PITCH + 16;
  const scale = Math.min(1.15, 330 / (width + 54));
  const housing = drawBox([0, 0, width, 214, 16], 60, CLEAR_PLASTIC_COLOR);
  const busbar = drawRect([10, 14, width - 20, 20, 4], shadeCylinder(getShade(METALS.copper, 0.25), 'metal'));
  const sideWindow = drawOnSideWall(
    [width, 0],
    [
      drawRect(
        [10, 26, 38, 116, 8],
        blendColors([addAlpha(COLORS.orange, 0.4), addAlpha(HIGHLIGHT, 0.2)], HORIZONTAL),
      ),
    ],
  );
  const entryBlock = drawPlate([0, 150, width, 64, 14], getShade(COLORS.gray, -0.18));
  const leverWell = drawRect([15, 30, 48, 116, 8], shadeRecess(CLEAR_PLASTIC_COLOR));
  const lever = drawBox([9, 30, 42, 120, 9], 13, COLORS.orange);
  const leverGloss = drawRect(
    [15, 66, 7, 72, 3.5],
    blendColors([addAlpha(HIGHLIGHT, 0.5), addAlpha(HIGHLIGHT, 0.05)]),
  );
  const leverGrip = drawRow(3, [0, 7], drawRect([17, 40, 26, 3, 1.5], getShade(COLORS.orange, -0.22)));
  const clamps = drawRow(
    conductorCount,
    [LEVER_PITCH, 0],
    leverWell,
    lever,
    leverGloss,
    leverGrip,
    drawHole([39, 183], 21, COLORS.gray),
  );
  const connector = drawGroup(`translate(200 200) scale(${scale}) translate(${-width / 2 - 26} -94)`, [
    housing,
    busbar,
    sideWindow,
    entryBlock,
    clamps,
  ]);
  return {
    parts: [drawContactShadow(200, 204 + 120 * scale, (width / 2 + 60) * scale), connector],
    focus: [170, 240],
  };
}

function drawDinRail(): string {
  const rail = drawPath(
    'M100 284 l64 -34 H300 L228 290 V318 H132 V284z M228 318 l76 -41 V250 l-76 40z',
    blendShades(METALS.steel, [-0.6, -0.45, 0.3]),
  );
  const railEdge =
    drawLine('M100 284 h32 v34 h96 v-34 h32', getShade(METALS.steel, -0.35), 7) +
    drawLine('M100 284 h32 v34 h96 v-34 h32', getShade(METALS.steel, 0.5), 4.5);
  return rail + railEdge;
}

function drawScrewClamp(): string {
  const screw = drawGroup('translate(116 206) rotate(-90)', [
    drawCylinder([0, 44, 10], METALS.steel, 'metal'),
    drawGrooves([4, 44, 10], 7),
    drawCylinder([44, 62, 19], METALS.steel, 'metal'),
    drawLine('M62 -14 V14', COLORS.black, 2.5),
  ]);
  const clampCage = drawPlate([95, 200, 42, 50, 5], METALS.steel) + drawSlot([104, 222, 24, 20, 3]);
  return screw + clampCage;
}

export function drawTerminalBlock({ color }: IllustrationOf<'terminalBlock'>): Drawing {
  const profile = 'M40 296 V196 l34 -14 V128 q0 -8 8 -8 H278 q8 0 8 8 v54 l34 14 V296 H262 v-20 H98 v20z';
  const walls = drawSeries(22, (index) =>
    drawAtDepth(44 - index * 2, [
      drawPath(profile, getShade(COLORS[color], -0.3), getShade(COLORS[color], -0.3)),
    ]),
  );
  const topWalls = drawPath(
    'M78 121 l39 -21 H322 l-39 21z M286 182 l39 -21 34 14 -39 21z',
    blendShades(COLORS[color], [0.15, 0.35]),
    getEdgeColor(COLORS[color]),
  );
  const screwShafts = drawRow(2, [128, 0], drawEllipse([135, 110, 19, 6], addAlpha(SHADOW, 0.7)));
  const wireEntry = drawOnSideWall([320, 208], [drawSlot([9, 0, 26, 44, 8])]);
  const stripe = color === 'greenYellow' ? drawRect([140, 121, 80, 154], shadeFace(COLORS.yellow)) : '';
  const cavity = drawRect([90, 132, 52, 124, 6], blendShades(COLORS[color], [-0.7, -0.4]));
  const currentBar = drawRect([104, 210, 152, 13, 2], shadeCylinder(METALS.copper, 'metal'));
  const marker = drawPlate([158, 136, 44, 44, 4], COLORS.white) + drawText('1', [180, 168], 27, COLORS.black);
  const pockets = drawRow(2, [230, 0], drawRect([52, 210, 26, 66, 5], shadeRecess(COLORS[color])));
  const clamps = drawRow(2, [128, 0], cavity, drawScrewClamp());
  const housing = [
    walls,
    topWalls,
    screwShafts,
    wireEntry,
    drawMolding(profile, COLORS[color], 4),
    stripe,
    pockets,
  ];
  return {
    parts: [drawContactShadow(200, 324, 180), drawDinRail(), ...housing, clamps, currentBar, marker],
    focus: [236, 190],
  };
}

export function drawWireFerrule({ color }: IllustrationOf<'wireFerrule'>): Drawing {
  const sleeve = drawCylinder([-140, 14, 17], METALS.steel, 'metal');
  const collar = drawCylinder([6, 30, 19, 32], COLORS[color]) + drawCylinder([30, 116, 32], COLORS[color]);
  const ferrule = [sleeve, collar, drawBore(116, 26, COLORS[color])];
  const upperFerrule = drawGroup('translate(-6 -78) rotate(-9) scale(0.8)', ferrule);
  const lowerFerrule = drawGroup('translate(-6 78) rotate(9) scale(0.8)', ferrule);
  const middleFerrule = drawGroup('translate(12 0) scale(1.25)', ferrule);
  return {
    parts: [drawContactShadow(190, 346, 150), drawOnDiagonal([upperFerrule, lowerFerrule, middleFerrule])],
    focus: [246, 158],
  };
}

function drawContactPins(poleCount: number): string {
  const pins = drawSeries(poleCount, (index) => {
    const angle = (index / poleCount) * 2 * Math.PI;
    return drawGroup(`translate(${Math.cos(angle) * 17} ${Math.sin(angle) * 38})`, [
      drawCylinder([60, 124, 7.5], METALS.brass, 'metal'),
    ]);
  });
  return drawClipped('M122 -61 a33 61 0 0 0 0 122 a33 61 0 0 0 0 -122z', [pins]);
}

export function drawCeePlug({ poleCount }: IllustrationOf<'ceePlug'>): Drawing {
  // IEC 60309 codes 230 V (three poles) blue and 400 V red.
  const color = poleCount <= 3 ? COLORS.blue : COLORS.red;
  const cable = drawCylinder([-190, -140, 19], COLORS.black);
  const glandNut =
    drawCylinder([-152, -112, 33, 37], color) +
    drawRow(5, [0, 13], drawLine('M-154 -26 h24', addAlpha(SHADOW, 0.25), 3));
  const grip = drawCylinder([-114, 10, 43, 62], HOUSING_COLOR) + drawGrooves([-92, -8, 46, 59], 6);
  const flange = drawCylinder([6, 34, 78], color);
  const shroud = drawCylinder([34, 122, 68], color);
  const keyway = drawRect([22, 14, 62, 15, 5], shadeCylinder(color), getEdgeColor(color));
  const rim = drawEllipse([122, 0, 38, 68], shadeFace(getShade(color, 0.15)), getEdgeColor(color));
  const opening = drawEllipse([122, 0, 33, 61], blendShades(color, [-0.85, -0.7, -0.3], HORIZONTAL));
  const pins = drawContactPins(poleCount);
  const plug = drawOnDiagonal([cable, glandNut, grip, flange, shroud, keyway, rim, opening, pins]);
  return { parts: [drawContactShadow(180, 350, 150), plug], focus: [262, 144] };
}
