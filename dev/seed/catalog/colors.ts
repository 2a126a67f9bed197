import type { WireColor } from '../illustrations/illustration';

/** Colors as attribute values. */
export const COLOR_LABELS: Record<WireColor, string> = {
  white: 'White',
  gray: 'Grey',
  anthracite: 'Anthracite',
  black: 'Black',
  brown: 'Brown',
  red: 'Red',
  orange: 'Orange',
  yellow: 'Yellow',
  green: 'Green',
  teal: 'Turquoise',
  blue: 'Blue',
  violet: 'Violet',
  greenYellow: 'Green-yellow',
};

/** Returns `color` as it is written inside a product name. */
export function formatColor(color: WireColor): string {
  return COLOR_LABELS[color].toLowerCase();
}
