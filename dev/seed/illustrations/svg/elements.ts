import { hash } from 'node:crypto';

/** Side length of the square coordinate system of every drawing. Light comes from its upper left. */
export const CANVAS_SIZE = 400;

export type Point = [x: number, y: number];
export type Rect = [x: number, y: number, width: number, height: number, radius?: number];
export type Ellipse = [x: number, y: number, radiusX: number, radiusY?: number];
export type Definition = { url: string; markup: string };
export type Paint = string | Definition;

/** `parts` is SVG markup from back to front; `focus` is the center of the close-up. */
export type Drawing = { parts: string[]; focus: Point };

/** The id is a hash of the content, so a definition can be repeated beside every element that uses it. */
export function createDefinition(tag: string, attributes: string, content: string): Definition {
  const id = `id${hash('sha1', tag + attributes + content).slice(0, 12)}`;
  return { url: `url(#${id})`, markup: `<${tag} id="${id}" ${attributes}>${content}</${tag}>` };
}

function drawShape(geometry: string, fill: Paint, edgeColor = 'none'): string {
  const { url, markup } = typeof fill === 'string' ? { url: fill, markup: '' } : fill;
  return `${markup}<${geometry} fill="${url}" stroke="${edgeColor}" stroke-linejoin="round"/>`;
}

export function drawRect([x, y, width, height, radius = 0]: Rect, fill: Paint, edgeColor?: string): string {
  return drawShape(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`,
    fill,
    edgeColor,
  );
}

export function drawEllipse(
  [x, y, radiusX, radiusY = radiusX]: Ellipse,
  fill: Paint,
  edgeColor?: string,
): string {
  return drawShape(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, fill, edgeColor);
}

export function drawPath(path: string, fill: Paint, edgeColor?: string): string {
  return drawShape(`path d="${path}"`, fill, edgeColor);
}

export function drawLine(
  path: string,
  color: string,
  width: number,
  cap: 'round' | 'butt' = 'round',
): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${cap}" stroke-linejoin="round"/>`;
}

/** Centers `text` on `x`, with its baseline at `y`. */
export function drawText(text: string, [x, y]: Point, size: number, color: string): string {
  const font = `font-family="Helvetica, Arial, sans-serif" font-weight="700" font-size="${size}"`;
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" ${font} text-anchor="middle" fill="${color}">${escapedText}</text>`;
}

export function drawGroup(transform: string, parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

export function drawClipped(path: string, parts: string[]): string {
  const { url, markup } = createDefinition('clipPath', '', `<path d="${path}"/>`);
  return `${markup}<g clip-path="${url}">${parts.join('')}</g>`;
}

export function drawSeries(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Repeats `parts`, moving each copy by one more step. */
export function drawRow(count: number, [stepX, stepY]: Point, ...parts: string[]): string {
  return drawSeries(count, (index) => drawGroup(`translate(${index * stepX} ${index * stepY})`, parts));
}

/** Repeats `parts` at equal angles around the origin. */
export function drawRing(count: number, ...parts: string[]): string {
  return drawSeries(count, (index) => drawGroup(`rotate(${(index * 360) / count})`, parts));
}

export function createDocument([x, y, width, height]: Rect, pixelWidth: number, parts: string[]): string {
  const size = `width="${pixelWidth}" height="${Math.round((pixelWidth * height) / width)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}">${parts.join('')}</svg>`;
}
