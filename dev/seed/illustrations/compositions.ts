import type { OfferTheme } from './illustration';
import { addAlpha, HIGHLIGHT } from './svg/color';
import {
  CANVAS_SIZE,
  createDocument,
  drawClipped,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  type Drawing,
  type Rect,
} from './svg/elements';
import { blendColors, createGlow } from './svg/gradients';

const CLOSE_UP_RADIUS = 108;
const CLOSE_UP_BACKGROUND = '#f3f2ee';
const CLOSE_UP_BORDER = '#dad8d1';
const BANNER_BOUNDS: Rect = [0, 0, 1200, 600];

/** White text has a contrast of at least 4.5:1 on `start` and `end`. `glow` lies behind the product only. */
const THEME_COLORS: Record<OfferTheme, { start: string; end: string; glow: string }> = {
  cobalt: { start: '#0f2270', end: '#2456e0', glow: '#86adff' },
  copper: { start: '#4a1d09', end: '#9e4a15', glow: '#ffbd7d' },
  forest: { start: '#07301f', end: '#106c43', glow: '#7fe0a8' },
  graphite: { start: '#15171c', end: '#454b58', glow: '#bcc6da' },
  plum: { start: '#301043', end: '#7a3194', glow: '#e0a0f2' },
};

export function composeFullView({ parts }: Drawing, size: number): string {
  return createDocument([0, 0, CANVAS_SIZE, CANVAS_SIZE], size, parts);
}

/** The crop is a bordered circle, since a square crop of a transparent image has no visible frame. */
export function composeCloseUp({ parts, focus: [x, y] }: Drawing, size: number): string {
  const radius = CLOSE_UP_RADIUS;
  const circle = `M${x - radius} ${y} a${radius} ${radius} 0 0 0 ${2 * radius} 0 a${radius} ${radius} 0 0 0 ${-2 * radius} 0z`;
  const viewSize = radius * 2.16;
  return createDocument([x - viewSize / 2, y - viewSize / 2, viewSize, viewSize], size, [
    drawPath(circle, CLOSE_UP_BACKGROUND),
    drawClipped(circle, parts),
    drawLine(circle, CLOSE_UP_BORDER, 1),
  ]);
}

/** The product fills the right 40 %; the app prints white text on the rest. */
export function composeOfferBanner({ parts }: Drawing, theme: OfferTheme, width: number): string {
  const { start, end, glow } = THEME_COLORS[theme];
  const background = drawRect(BANNER_BOUNDS, blendColors([start, end], [0, 0.2, 1, 0.8]));
  const spotlight = drawEllipse([945, 290, 380], createGlow(glow, 0.5));
  const rings = drawSeries(3, (index) =>
    drawEllipse(
      [945, 300, 230 + index * 62],
      addAlpha(HIGHLIGHT, 0.02),
      addAlpha(HIGHLIGHT, 0.14 - index * 0.04),
    ),
  );
  const product = drawGroup('translate(695 50) scale(1.25)', parts);
  return createDocument(BANNER_BOUNDS, width, [background, spotlight, rings, product]);
}
