import type { IllustrationOf } from '../illustration';
import { addAlpha, COLORS, getEdgeColor, getShade, METALS, SHADOW } from '../svg/color';
import { drawEllipse, drawGroup, drawPath, drawRect, drawRow, type Drawing } from '../svg/elements';
import { blendColors, blendShades, DIAGONAL, shadeCylinder } from '../svg/gradients';
import { drawDisplay, drawHole, drawScrew, drawSlot } from '../svg/hardware';
import { drawBox, drawContactShadow, drawPlate } from '../svg/solids';

/** Puts `insert`, drawn around the origin, into a single cover frame. */
export function composeWallDevice(color: string, insert: string[]): Drawing {
  const frame = drawBox([-142, -142, 284, 284, 20], 20, color);
  const gap = drawRect([-100, -100, 200, 200, 12], blendShades(color, [-0.55, -0.3], DIAGONAL));
  return {
    parts: [drawContactShadow(200, 348, 185), drawGroup('translate(192 202)', [frame, gap, ...insert])],
    focus: [192, 212],
  };
}

export function drawSocketOutlet({ color }: IllustrationOf<'socketOutlet'>): Drawing {
  const plastic = COLORS[color];
  const centerPlate = drawPlate([-98, -98, 196, 196, 10], plastic);
  const rim = drawEllipse([0, 0, 81], blendShades(plastic, [-0.12, 0.5], DIAGONAL));
  const recessWall = drawEllipse([0, 0, 78], blendShades(plastic, [-0.48, -0.24, -0.02], DIAGONAL));
  const recessFloor = drawEllipse(
    [5, 2, 65],
    blendShades(plastic, [-0.2, -0.03, 0.12], DIAGONAL),
    addAlpha(SHADOW, 0.12),
  );
  const guides = drawRow(2, [146, 0], drawPlate([-80, -15, 14, 30, 3], plastic));
  const pinHoles = drawRow(2, [68, 0], drawHole([-29, 2], 13, plastic));
  const earthClip =
    drawSlot([-8, -79, 20, 25, 2]) + drawRect([-4, -79, 12, 24, 3], shadeCylinder(METALS.steel, 'metal'));
  const earthClips = drawRow(2, [0, 133], earthClip);
  return composeWallDevice(plastic, [
    centerPlate,
    rim,
    recessWall,
    recessFloor,
    guides,
    pinHoles,
    earthClips,
    drawScrew([5, 2], 9),
  ]);
}

export function drawLightSwitch({ color }: IllustrationOf<'lightSwitch'>): Drawing {
  const plastic = COLORS[color];
  const edgeColor = getEdgeColor(plastic);
  const rockerSide = drawPath('M97 -4 V90 q0 6 -6 8 L78 106z', getShade(plastic, -0.34), edgeColor);
  const rockerShadow = drawRect(
    [-104, 98, 196, 30, 10],
    blendColors([addAlpha(SHADOW, 0.36), addAlpha(SHADOW, 0)]),
  );
  const rocker = drawPath(
    'M-88 -97 H88 q9 0 9 9 V-4 L84 98 q-1 8 -10 8 H-102 q-9 0 -8 -8 L-97 -4 V-88 q0 -9 9 -9z',
    blendShades(plastic, [-0.1, -0.09, -0.07, -0.05, 0.3, 0.22, 0.14, 0.06]),
    edgeColor,
  );
  const pilotLight = drawDisplay([-33, 68, 44, 11, 5.5], COLORS.orange);
  return composeWallDevice(plastic, [rockerShadow, rockerSide, rocker, pilotLight]);
}
