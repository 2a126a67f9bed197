export type QuantityUnit = 'piece' | 'pack' | 'meter' | 'kilometer';

/** Regular expression sources for the spellings in lists and in catalogs. */
export const UNIT_SPELLINGS: Record<QuantityUnit, string> = {
  piece:
    'st(?:ü|ue|u)ck|stc?k|st|pieces?|pcs?|pce|each|ea|mal|paar|pairs?|satz|sätze|sets?|stangen?|längen|lengths',
  pack:
    'packung(?:en)?|päckchen|pakete?|packs?|packets?|pa?c?k[gt]?|vpe|ve|pu|kartons?|krt|cartons?|ctn|box(?:en|es)?|bx|' +
    'kisten?|schachteln?|beutel|btl|bags?|bund|ringe?|rings|ri|rollen?|rolls?|rol|rll?|coils?|reels?|trommeln?|tr|drums?',
  meter: 'meters?|metres?|mtr|lfd?m|m',
  kilometer: 'km',
};

const UNIT_PATTERNS = (['piece', 'pack', 'meter', 'kilometer'] as const).map((unit) => ({
  unit,
  pattern: new RegExp(`^(?:${UNIT_SPELLINGS[unit]})\\.?$`, 'iu'),
}));

export function findQuantityUnit(spelling: string): QuantityUnit | null {
  if (/^[x×*]$/i.test(spelling)) return 'piece';
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(spelling))?.unit ?? null;
}

/** Joins a number with the unit in the cell beside it. Other units, such as kg, need no conversion. */
export function appendUnit(quantityCell: string, unitCell = ''): string {
  return /\d$/.test(quantityCell) && findQuantityUnit(unitCell)
    ? `${quantityCell} ${unitCell}`
    : quantityCell;
}
