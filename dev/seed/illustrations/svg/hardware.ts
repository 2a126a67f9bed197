import { addAlpha, COLORS, getEdgeColor, getShade, HIGHLIGHT, METALS, SHADOW } from './color';
import { drawEllipse, drawGroup, drawLine, drawPath, drawRect, type Point, type Rect } from './elements';
import { blendShades, createGlow, DIAGONAL, shadeRecess, shadeSphere } from './gradients';

export function drawHole([x, y]: Point, radius: number, color: string): string {
  const chamfer = drawEllipse([x, y, radius], shadeRecess(color));
  return chamfer + drawEllipse([x, y, radius * 0.8], blendShades(COLORS.black, [-0.8, 0.1], DIAGONAL));
}

/** A cross-head screw in its counterbore. */
export function drawScrew([x, y]: Point, radius: number): string {
  const counterbore = drawHole([0, 0], 13, COLORS.gray);
  const head = drawEllipse([0.4, 0.5, 9], shadeSphere(METALS.steel));
  const drive = drawLine('M-6 0H6M0 -4.5V4.5', COLORS.black, 2.2);
  return drawGroup(`translate(${x} ${y}) scale(${radius / 13}) rotate(20)`, [counterbore, head, drive]);
}

export function drawIndicator([x, y]: Point, radius: number, color: string): string {
  const litColor = getShade(color, 0.2);
  const glow = drawEllipse([x, y, radius * 3], createGlow(litColor, 0.6));
  return glow + drawEllipse([x, y, radius], shadeSphere(litColor));
}

export function drawSlot(rect: Rect): string {
  const [x, y, width, height, radius] = rect;
  const litEdge = drawRect([x + 0.6, y + 1.2, width, height, radius], addAlpha(HIGHLIGHT, 0.35));
  return litEdge + drawRect(rect, addAlpha(SHADOW, 0.74));
}

/** A recessed glass pane with a reflection. */
export function drawDisplay(rect: Rect, color: string): string {
  const [x, y, width, height] = rect;
  const pane = drawRect(rect, blendShades(color, [-0.22, 0, 0.04, 0.08]), getEdgeColor(color));
  const reflection = `M${x + width * 0.55} ${y} h${width * 0.25} l${-width * 0.3} ${height} h${-width * 0.25}z`;
  return pane + drawPath(reflection, addAlpha(HIGHLIGHT, 0.09));
}
