// Customers read these words in place of the codes that DATANORM and BMEcat files use.

const TERMS = {
  yes: { en: 'Yes', de: 'Ja' },
  no: { en: 'No', de: 'Nein' },
  type: { en: 'Type', de: 'Typ' },
  piece: { en: 'pc', de: 'Stk' },
  meter: { en: 'm', de: 'm' },
  squareMeter: { en: 'm²', de: 'm²' },
  kilogram: { en: 'kg', de: 'kg' },
  liter: { en: 'l', de: 'l' },
  pack: { en: 'pack', de: 'Pack' },
  box: { en: 'box', de: 'Karton' },
  bag: { en: 'bag', de: 'Beutel' },
  pair: { en: 'pair', de: 'Paar' },
  set: { en: 'set', de: 'Satz' },
  roll: { en: 'roll', de: 'Rolle' },
  ring: { en: 'ring', de: 'Ring' },
  drum: { en: 'drum', de: 'Trommel' },
};

type Term = keyof typeof TERMS;

/** Codes of UN/ECE Recommendations 20 and 21, and their common variants. */
const TERMS_BY_UNIT_CODE: Record<string, Term> = {
  C62: 'piece',
  H87: 'piece',
  PCE: 'piece',
  EA: 'piece',
  MTR: 'meter',
  M: 'meter',
  MTK: 'squareMeter',
  KGM: 'kilogram',
  LTR: 'liter',
  PK: 'pack',
  PA: 'pack',
  BX: 'box',
  BOX: 'box',
  CT: 'box',
  BG: 'bag',
  PR: 'pair',
  SET: 'set',
  RO: 'roll',
  RG: 'ring',
  DR: 'drum',
};

export function translateTerm(term: Term, language: string): string {
  return TERMS[term][language === 'de' ? 'de' : 'en'];
}

/** Returns the word for a unit code. Any other unit, such as "Stck", stays as the supplier wrote it. */
export function getUnitLabel(unit: string, language: string): string {
  const term = TERMS_BY_UNIT_CODE[unit.toUpperCase()];
  return term ? translateTerm(term, language) : unit;
}
