import { addAlpha, getShade } from './color';
import { createDefinition, type Definition, type Point } from './elements';

type Stop = [offset: number, color: string];
type Axis = [x1: number, y1: number, x2: number, y2: number];

export const HORIZONTAL: Axis = [0, 0, 1, 0];
export const DIAGONAL: Axis = [0.15, 0, 0.85, 1];
const VERTICAL: Axis = [0, 0, 0, 1];

/** Shade amounts at equal distances across a cylinder, starting at its lit edge. */
const CYLINDER_SHADES = {
  plastic: [-0.14, 0.14, 0.42, 0.16, 0.02, -0.06, -0.15, -0.26, -0.36, -0.28],
  metal: [-0.35, 0.2, 0.85, 0.4, 0, -0.3, -0.52, -0.25, 0.1, -0.4],
};

export type Finish = keyof typeof CYLINDER_SHADES;

function formatStops(stops: Stop[]): string {
  return stops.map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`).join('');
}

export function createLinearGradient(
  stops: Stop[],
  [x1, y1, x2, y2]: Axis,
  units: 'objectBoundingBox' | 'userSpaceOnUse' = 'objectBoundingBox',
): Definition {
  const attributes = `x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" gradientUnits="${units}"`;
  return createDefinition('linearGradient', attributes, formatStops(stops));
}

export function createRadialGradient(stops: Stop[], [focusX, focusY]: Point = [0.5, 0.5]): Definition {
  return createDefinition('radialGradient', `fx="${focusX}" fy="${focusY}"`, formatStops(stops));
}

export function blendColors(colors: string[], axis = VERTICAL): Definition {
  const stops = colors.map((color, index): Stop => [index / (colors.length - 1), color]);
  return createLinearGradient(stops, axis);
}

export function blendShades(color: string, amounts: number[], axis = VERTICAL): Definition {
  const shades = amounts.map((amount) => getShade(color, amount));
  return blendColors(shades, axis);
}

export function shadeCylinder(color: string, finish: Finish = 'plastic', axis = VERTICAL): Definition {
  return blendShades(color, CYLINDER_SHADES[finish], axis);
}

export function shadeFace(color: string): Definition {
  return blendShades(color, [0.18, 0.03, -0.09], DIAGONAL);
}

export function shadeRecess(color: string): Definition {
  return blendShades(color, [-0.45, -0.2, 0.15], DIAGONAL);
}

export function shadeSphere(color: string): Definition {
  return createRadialGradient(
    [
      [0, getShade(color, 0.6)],
      [0.6, color],
      [1, getShade(color, -0.24)],
    ],
    [0.32, 0.26],
  );
}

export function createGlow(color: string, opacity: number): Definition {
  const falloff = [1, 0.85, 0.52, 0.22, 0.06, 0];
  return createRadialGradient(
    falloff.map((ratio, index) => [index / (falloff.length - 1), addAlpha(color, opacity * ratio)]),
  );
}
