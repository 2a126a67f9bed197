export const FONT_FAMILIES = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
  monospace: 'IBMPlexMono-Regular',
} as const;

export const ICON_FONT_FAMILY = 'Ionicons-Subset';

export type FontWeight = Exclude<keyof typeof FONT_FAMILIES, 'monospace'>;

type TypeStyle = { fontSize: number; lineHeight: number; weight: FontWeight; maxScale: number };

export const MAX_FONT_SCALE = 2;

// Large styles scale less, as the system's do, so that a single word still fits at width 320.
export const typography = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 21, lineHeight: 27, weight: 'semibold', maxScale: 1.7 },
  heading: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: MAX_FONT_SCALE },
  bodyLarge: { fontSize: 17, lineHeight: 24, weight: 'regular', maxScale: MAX_FONT_SCALE },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: MAX_FONT_SCALE },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: MAX_FONT_SCALE },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
