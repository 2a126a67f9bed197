export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { badge: 8, tile: 12, control: 14, card: 16, offer: 20, sheet: 24, full: 999 } as const;
export type Radius = keyof typeof radii;

export const sizes = {
  touchTarget: 44,
  searchField: 48,
  largeControl: 52,
  formWidth: 620,
  detailWidth: 860,
} as const;

export const durationsMs = { fast: 120, medium: 240, slow: 340 } as const;

export const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.22)',
} as const;
