import { isNumber } from '../normalize';
import { findUnit } from '../units';

export const MIN_PART_NUMBER_LENGTH = 5;

const QUANTITY_SHAPE = /^n(u|(xn)+u?)$/;
const LABELED_VALUE = /^(type? (ac|[a-f\d])|(ip|ik|din|ral|pg|dn|awg|m) \d+|[ck]at \d( [ae])?)$/;
const PACK_SIZE = /^(\d+ stk?|vp?e \d+( stk?)?)$/;

const TRIPPING_CHARACTERISTICS = new Set(['b', 'c', 'd', 'k', 'z']);
const RATED_CURRENTS = new Set(
  [0.5, 1, 1.6, 2, 3, 4, 6, 8, 10, 13, 16, 20, 25, 32, 40, 50, 63, 80, 100, 125].map(String),
);

/** Describes tokens with one letter each: n for a number, x for the times sign, u for a unit, w otherwise. */
export function getShape(tokens: readonly string[]): string {
  return tokens.map(getTokenShape).join('');
}

/** "30 mA", "3 x 1,5" or "40 x 60 mm" */
export function isQuantity(tokens: readonly string[]): boolean {
  return QUANTITY_SHAPE.test(getShape(tokens));
}

/** "100 Stück" or "VPE100" */
export function isPackSize(tokens: readonly string[]): boolean {
  return PACK_SIZE.test(tokens.join(' '));
}

/** "B16" or "C 32 A" */
export function isBreakerRating([characteristic = '', current = '', ...rest]: readonly string[]): boolean {
  const unit = rest.join('');
  return (
    TRIPPING_CHARACTERISTICS.has(characteristic) &&
    RATED_CURRENTS.has(current) &&
    (unit === '' || unit === 'a')
  );
}

/** A class or standard and its value, which mean nothing apart: "Typ A", "IP 44", "Cat 6A". */
export function isLabeledValue(tokens: readonly string[]): boolean {
  return LABELED_VALUE.test(tokens.join(' '));
}

/** "221-413", "MBN116" or "1408", but not "B16", "IP44" or "230 V" */
export function isPartNumber(tokens: readonly string[]): boolean {
  if (!tokens.some(isNumber) || isQuantity(tokens) || isLabeledValue(tokens)) return false;
  return tokens.join('').length >= MIN_PART_NUMBER_LENGTH || tokens.some((token) => /^\d{3}/.test(token));
}

function getTokenShape(token: string): string {
  if (isNumber(token)) return 'n';
  if (token === 'x') return 'x';
  return findUnit(token) ? 'u' : 'w';
}
