import { addAlpha, getEdgeColor, getShade, HIGHLIGHT, SHADOW } from './color';
import {
  drawClipped,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  type Definition,
  type Point,
  type Rect,
} from './elements';
import {
  blendShades,
  createGlow,
  createLinearGradient,
  DIAGONAL,
  shadeCylinder,
  shadeFace,
  type Finish,
} from './gradients';

type Cylinder = [startX: number, endX: number, startRadius: number, endRadius?: number];

/** Unit vector of the oblique projection: depth runs to the upper right. */
export const DEPTH_X = 0.88;
export const DEPTH_Y = -0.475;

/** Ratio of width to height of the ellipse at a cylinder's end. */
const CAP_RATIO = 0.34;
const SHADING_STEP_COUNT = 9;

/** Moves `parts` away from the viewer by `depth`, or toward the viewer if it is negative. */
export function drawAtDepth(depth: number, parts: string[]): string {
  return drawGroup(`translate(${depth * DEPTH_X} ${depth * DEPTH_Y})`, parts);
}

/** Projects `parts` onto the right wall of a box: their x axis becomes the depth. */
export function drawOnSideWall([x, y]: Point, parts: string[]): string {
  return drawGroup(`matrix(${DEPTH_X} ${DEPTH_Y} 0 1 ${x} ${y})`, parts);
}

/** Projects `parts` onto the top of a box: their y axis becomes the depth. */
export function drawOnTopWall([x, y]: Point, parts: string[]): string {
  return drawGroup(`matrix(1 0 ${DEPTH_X} ${DEPTH_Y} ${x} ${y})`, parts);
}

/** Lays parts that are drawn along the x axis, around the origin, on the rising diagonal of the canvas. */
export function drawOnDiagonal(parts: string[]): string {
  return drawGroup('translate(200 198) rotate(-42)', parts);
}

export function drawContactShadow(x: number, y: number, radius: number): string {
  const penumbra = drawEllipse([x, y, radius, 20], createGlow(SHADOW, 0.18));
  return penumbra + drawEllipse([x, y - 2, radius * 0.8, 8], createGlow(SHADOW, 0.2));
}

/** A flat face with a beveled edge. */
export function drawPlate(rect: Rect, color: string): string {
  const [x, y, width, height, radius = 0] = rect;
  const bevel = drawRect(rect, blendShades(color, [0.55, 0.25, -0.22], DIAGONAL), getEdgeColor(color));
  return bevel + drawRect([x + 2, y + 2, width - 4, height - 4, Math.max(radius - 2, 0)], shadeFace(color));
}

/** The gradient runs across the depth axis, so one fill shades the top, the rounded corner and the side. */
function shadeBoxWalls([x, y, width, height, radius = 0]: Rect, color: string): Definition {
  const span = height * DEPTH_X - width * DEPTH_Y;
  const cornerOffset = (-width * DEPTH_Y) / span;
  return createLinearGradient(
    [
      [0, getShade(color, 0.08)],
      [cornerOffset + (radius * DEPTH_Y) / span, getShade(color, 0.3)],
      [cornerOffset + (radius * DEPTH_X) / span, getShade(color, -0.2)],
      [1, getShade(color, -0.38)],
    ],
    [x, y, x - span * DEPTH_Y, y + span * DEPTH_X],
    'userSpaceOnUse',
  );
}

/** A box whose front face is `rect`. A radius of half the side length makes it a disk. */
export function drawBox(rect: Rect, depth: number, color: string): string {
  const [x, y, width, height, radius = 0] = rect;
  const [insetX, insetY] = [radius * (1 + DEPTH_Y), radius * (1 - DEPTH_X)];
  const arc = `a${radius} ${radius} 0 0 1`;
  const walls = `M${x + insetX} ${y + insetY} l${depth * DEPTH_X} ${depth * DEPTH_Y}
    ${arc} ${radius - insetX} ${-insetY} h${width - 2 * radius} ${arc} ${radius} ${radius}
    v${height - 2 * radius} ${arc} ${-insetX} ${radius - insetY} l${-depth * DEPTH_X} ${-depth * DEPTH_Y}z`;
  return drawPath(walls, shadeBoxWalls(rect, color), getEdgeColor(color)) + drawPlate(rect, color);
}

/** The circular cross-section of a cylinder at `x`. */
export function drawCap(x: number, radius: number, color: string): string {
  return drawEllipse([x, 0, radius * CAP_RATIO, radius], shadeFace(color), getEdgeColor(color));
}

/** The opening of a hollow cylinder at `x`. */
export function drawBore(x: number, radius: number, color: string): string {
  return drawEllipse([x, 0, radius * CAP_RATIO, radius], blendShades(color, [-0.9, -0.72, -0.25]));
}

/** A cylinder or truncated cone on the x axis. Its right end is visible, so draw from left to right. */
export function drawCylinder(cylinder: Cylinder, color: string, finish: Finish = 'plastic'): string {
  const [startX, endX, startRadius, endRadius = startRadius] = cylinder;
  const outline = `M${endX} ${-endRadius} L${startX} ${-startRadius}
    a${startRadius * CAP_RATIO} ${startRadius} 0 0 0 0 ${2 * startRadius} L${endX} ${endRadius}`;
  return (
    drawPath(outline, shadeCylinder(color, finish), getEdgeColor(color)) + drawCap(endX, endRadius, color)
  );
}

/** Grooves around a cylinder, such as a thread or the ribs of a grip. */
export function drawGrooves(cylinder: Cylinder, count: number): string {
  const [startX, endX, startRadius, endRadius = startRadius] = cylinder;
  const pitch = (endX - startX) / count;
  return drawSeries(count, (index) => {
    const x = startX + index * pitch;
    const radius = startRadius + ((endRadius - startRadius) * index) / count;
    const arc = `${-radius} a${radius * CAP_RATIO} ${radius} 0 0 0 0 ${2 * radius}`;
    const groove = drawLine(`M${x} ${arc}`, addAlpha(SHADOW, 0.36), pitch * 0.3, 'butt');
    return groove + drawLine(`M${x + pitch * 0.3} ${arc}`, addAlpha(HIGHLIGHT, 0.3), pitch * 0.2, 'butt');
  });
}

/** A hexagon nut on the x axis. */
export function drawNut([startX, endX, radius]: Cylinder, color: string): string {
  const [inset, half, length] = [radius * CAP_RATIO, radius / 2, endX - startX];
  const edgeColor = getEdgeColor(color);
  const face = `M${endX} ${-radius} l${inset} ${half} v${radius} l${-inset} ${half} l${-inset} ${-half} v${-radius}z`;
  const upperFlat = `M${startX} ${-radius} h${length} l${-inset} ${half} h${-length}z`;
  const lowerFlat = `M${startX} ${radius} h${length} l${-inset} ${-half} h${-length}z`;
  return [
    drawPath(face, shadeFace(color), edgeColor),
    drawPath(upperFlat, blendShades(color, [0.2, 0.55]), edgeColor),
    drawRect([startX - inset, -half, length, radius], blendShades(color, [0.15, -0.2]), edgeColor),
    drawPath(lowerFlat, blendShades(color, [-0.48, -0.3]), edgeColor),
  ].join('');
}

/** A round wire along `path`, shaded by strokes that get narrower and lighter. */
export function drawWire(path: string, color: string, width: number): string {
  const stepCount = Math.ceil(width * 0.45);
  return drawSeries(stepCount, (index) => {
    const ratio = index / stepCount;
    const shade = getShade(color, -0.36 + 0.5 * ratio + 0.36 * ratio ** 4);
    const stroke = drawLine(path, shade, width * (1 - ratio ** 1.3), 'butt');
    return drawGroup(`translate(0 ${-0.22 * width * ratio ** 1.3})`, [stroke]);
  });
}

/** A molded part whose edges are rounded over `roundness` units. Stacked strokes are faster than a blur. */
export function drawMolding(path: string, color: string, roundness = 14): string {
  const drawRim = (rimColor: string, width: number): string =>
    drawSeries(SHADING_STEP_COUNT, (index) =>
      drawLine(path, rimColor, (width * (index + 1)) / SHADING_STEP_COUNT),
    );
  const highlight = drawGroup(`translate(${roundness * 0.4} ${roundness * 0.7})`, [
    drawRim(addAlpha(HIGHLIGHT, 0.045), roundness * 1.2),
  ]);
  const shading = drawGroup(`translate(${-roundness * 0.1} ${-roundness * 0.3})`, [
    drawRim(addAlpha(SHADOW, 0.04), roundness * 2),
  ]);
  return drawPath(path, shadeFace(color), getEdgeColor(color)) + drawClipped(path, [shading, highlight]);
}
