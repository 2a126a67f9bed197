import type { ColorName } from './colors';

export const TONE_COLOR_NAMES = {
  default: 'text',
  secondary: 'textSecondary',
  neutral: 'textSecondary',
  accent: 'accent',
  info: 'accent',
  success: 'success',
  warning: 'warning',
  error: 'error',
  onAccent: 'onAccent',
  onDark: 'onDark',
} satisfies Record<string, ColorName>;

/** The foreground color of text or an icon. */
export type Tone = keyof typeof TONE_COLOR_NAMES;

export const TINT_COLOR_NAMES = {
  neutral: 'surfaceVariant',
  accent: 'accentTint',
  info: 'accentTint',
  success: 'successTint',
  warning: 'warningTint',
  error: 'errorTint',
} satisfies Partial<Record<Tone, ColorName>>;

/** A tone that also has a tinted background. */
export type StatusTone = keyof typeof TINT_COLOR_NAMES;
