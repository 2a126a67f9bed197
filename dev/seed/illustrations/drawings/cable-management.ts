import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, SHADOW } from '../svg/color';
import { drawGroup, drawLine, drawPath, drawRect, drawRow, drawSeries, type Drawing } from '../svg/elements';
import { blendShades, shadeCylinder } from '../svg/gradients';
import { drawSlot } from '../svg/hardware';
import {
  drawAtDepth,
  drawBore,
  drawBox,
  drawCap,
  drawContactShadow,
  drawCylinder,
  drawGrooves,
  drawNut,
  drawOnDiagonal,
  drawOnSideWall,
  drawPlate,
} from '../svg/solids';
import { drawInsulation, drawStrippedEnd } from './cables';

const CONDUIT_RIB_COUNT = 25;

function drawOnBend(ribIndex: number, parts: string[]): string {
  return drawGroup(`translate(356 368) rotate(${-79 + ribIndex * 3.05}) translate(0 -274)`, parts);
}

export function drawCorrugatedConduit({ color }: IllustrationOf<'corrugatedConduit'>): Drawing {
  const trough = drawCylinder([-11, 0, 35], getShade(COLORS[color], -0.4));
  const rib = drawCylinder([0, 9, 43], COLORS[color]);
  const ribs = drawSeries(CONDUIT_RIB_COUNT, (index) => drawOnBend(index, [trough, rib]));
  const opening = drawOnBend(CONDUIT_RIB_COUNT - 1, [drawBore(9, 35, COLORS[color])]);
  return { parts: [drawContactShadow(160, 350, 145), ribs, opening], focus: [262, 128] };
}

export function drawTrunking({ color }: IllustrationOf<'trunking'>): Drawing {
  const plastic = COLORS[color];
  const edgeColor = getEdgeColor(plastic);
  const leftWall = drawBox([40, 224, 7, 96, 1], 220, plastic);
  const floor = drawBox([40, 314, 130, 7, 1], 220, getShade(plastic, -0.14));
  const wires = (['brown', 'greenYellow', 'blue'] as const).map((wireColor, index) =>
    drawGroup(`translate(${70 + index * 34} ${296 + index * 3}) rotate(-28.4)`, [
      drawInsulation('M0 0 H190', wireColor, 19),
      drawGroup('scale(-0.8 1)', [drawStrippedEnd(wireColor, 19, 'solid')]),
    ]),
  );
  const rightWall = drawBox([163, 224, 7, 97, 1], 220, plastic);
  const cover = drawAtDepth(62, [drawBox([37, 214, 136, 14, 4], 160, plastic)]);
  const groove = drawOnSideWall([170, 224], [drawLine('M0 14 H220', edgeColor, 1)]);
  const shadow = drawGroup('rotate(-20 220 296)', [drawContactShadow(220, 300, 185)]);
  return {
    parts: [drawGroup('translate(0 -14)', [shadow, leftWall, floor, ...wires, rightWall, cover, groove])],
    focus: [136, 236],
  };
}

export function drawCableTie({ color }: IllustrationOf<'cableTie'>): Drawing {
  const plastic = COLORS[color];
  const strap = drawPath(
    'M140 -11 H-150 L-186 -5 q-6 5 0 10 L-150 11 H140z',
    blendShades(plastic, [0.3, 0, -0.22]),
    getEdgeColor(plastic),
  );
  const teeth = drawRow(
    38,
    [7, 0],
    drawRect([-140, -6, 2.5, 12], addAlpha(SHADOW, 0.3)),
    drawRect([-137.5, -6, 1.5, 12], addAlpha(HIGHLIGHT, 0.3)),
  );
  const head = drawBox([132, -20, 42, 42, 7], 9, plastic) + drawSlot([144, -12, 19, 26, 2]);
  const pawl = drawPlate([142, -8, 12, 18, 2], getShade(plastic, 0.15));
  const tie = [strap, teeth, head, pawl];
  const upperTie = drawGroup('translate(-14 -50) rotate(-9) scale(0.88)', tie);
  const lowerTie = drawGroup('translate(-14 50) rotate(9) scale(0.88)', tie);
  return {
    parts: [drawContactShadow(180, 350, 150), drawOnDiagonal([upperTie, lowerTie, ...tie])],
    focus: [272, 132],
  };
}

export function drawCableGland({ color }: IllustrationOf<'cableGland'>): Drawing {
  const plastic = COLORS[color];
  const mountingThread = drawCylinder([-128, -52, 60], plastic) + drawGrooves([-120, -52, 60], 6);
  const sealingRing = drawCylinder([-60, -50, 78], COLORS.black);
  const body = drawNut([-48, -14, 90], plastic);
  const capThread = drawCylinder([-14, 34, 62], plastic) + drawGrooves([-8, 34, 62], 4);
  const capNut = drawNut([32, 88, 84], plastic);
  const dome = drawPath(
    'M88 -70 Q122 -70 134 -50 V50 Q122 70 88 70 a24 70 0 0 1 0 -140z',
    shadeCylinder(plastic),
    getEdgeColor(plastic),
  );
  const cableSeal =
    drawCap(134, 50, plastic) + drawCap(134, 39, COLORS.anthracite) + drawBore(134, 27, COLORS.black);
  const gland = drawOnDiagonal([mountingThread, sealingRing, body, capThread, capNut, dome, cableSeal]);
  return { parts: [drawContactShadow(190, 342, 150), gland], focus: [246, 156] };
}
