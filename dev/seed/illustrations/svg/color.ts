import type { WireColor } from '../illustration';

export const COLORS = {
  white: '#f1f1ef',
  gray: '#c3c6ca',
  anthracite: '#474c54',
  black: '#282a2f',
  brown: '#87502c',
  red: '#dc2f28',
  orange: '#f67a1a',
  yellow: '#f8c81c',
  green: '#2c9a48',
  teal: '#0f929c',
  blue: '#2468d8',
  violet: '#7f4cc4',
  greenYellow: '#2c9a48',
} satisfies Record<WireColor, string>;

export const METALS = { copper: '#d9803f', brass: '#d2a847', steel: '#b4bac2' };

export const HIGHLIGHT = '#ffffff';
export const SHADOW = '#0e1118';

function parseChannel(color: string, index: number): number {
  return Number.parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Mixes a `#rrggbb` color with `SHADOW` (`amount` down to -1) or `HIGHLIGHT` (`amount` up to 1). */
export function getShade(color: string, amount: number): string {
  const target = amount < 0 ? SHADOW : HIGHLIGHT;
  const ratio = Math.abs(amount);
  const channels = [0, 1, 2].map(
    (index) => parseChannel(color, index) * (1 - ratio) + parseChannel(target, index) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function addAlpha(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

export function getEdgeColor(color: string): string {
  return addAlpha(getShade(color, -0.55), 0.5);
}
