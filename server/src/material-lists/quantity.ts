import { MAX_QUANTITY } from '@/domain/quantity';
import { type DecimalSeparator, detectDecimalSeparator, parseNumber } from '../text-files/decimal-number';
import { findQuantityUnit, type QuantityUnit } from './units';

export const QUANTITY_PROBLEMS = [
  'missingQuantity',
  'invalidQuantity',
  'ambiguousQuantity',
  'quantityTooLarge',
] as const;

const METERS_PER_KILOMETER = 1000;

const QUANTITY_TEXT = /^(?:ca\.? ?)?(?<number>\d(?:[\d.,' ’]*\d)?(?:e[+-]\d\d)?) ?(?<unit>\D*)$/i;

/** Several rings of one length, such as 2x100m. */
const MULTIPLIED_LENGTH = /^(?<count>\d{1,3} ?[x×]) ?(?<meters>\d{1,4}) ?m$/i;

/** A number with a leading zero or with five digits is more likely an article number. */
const SHORT_NUMBER_START = /^(?!0\d)\d{1,4}(?!\d)/;

export type Quantity = {
  /** As written, such as "2 Pack". */
  text: string;
  amount: number | null;
  unit: QuantityUnit | null;
  /** The length of one piece or pack, as in "2 Ringe à 100 m". */
  metersEach?: number;
  problem: (typeof QUANTITY_PROBLEMS)[number] | null;
  /** The possible amounts of an ambiguous quantity. */
  options: number[];
};

/** Stands for the smallest quantity that can be ordered. */
export const UNSTATED_QUANTITY: Quantity = { text: '', amount: null, unit: null, problem: null, options: [] };

function listAmounts(numberText: string, listSeparator: DecimalSeparator | null): number[] {
  const knownSeparator = detectDecimalSeparator(numberText) ?? listSeparator;
  const separators: DecimalSeparator[] = knownSeparator ? [knownSeparator] : [',', '.'];
  const amounts = separators.flatMap((separator) => {
    const parsedNumber = parseNumber(numberText, separator);
    return 'value' in parsedNumber && Number.isFinite(parsedNumber.value) ? parsedNumber.value : [];
  });
  return [...new Set(amounts)].sort((left, right) => left - right);
}

/** Reads a number with an optional unit. `decimalSeparator` is null if the list shows no convention. */
export function parseQuantity(text: string, decimalSeparator: DecimalSeparator | null = null): Quantity {
  if (text === '') return { ...UNSTATED_QUANTITY, problem: 'missingQuantity' };

  const { count, meters } = MULTIPLIED_LENGTH.exec(text)?.groups ?? {};
  if (count) return { ...parseQuantity(count), text, metersEach: Number(meters) };

  const { number = '', unit = '' } = QUANTITY_TEXT.exec(text)?.groups ?? {};
  const quantity = { ...UNSTATED_QUANTITY, text, unit: findQuantityUnit(unit) };
  const amounts = unit === '' || quantity.unit ? listAmounts(number, decimalSeparator) : [];
  if (amounts.length > 1) return { ...quantity, problem: 'ambiguousQuantity', options: amounts };

  const [amount = null] = amounts;
  if (!amount) return { ...quantity, amount, problem: 'invalidQuantity' };
  return { ...quantity, amount, problem: amount > MAX_QUANTITY ? 'quantityTooLarge' : null };
}

export function looksLikeQuantity(text: string): boolean {
  if (!SHORT_NUMBER_START.test(text)) return false;
  const { amount, options } = parseQuantity(text);
  return amount === null ? options.length > 0 : amount <= MAX_QUANTITY;
}

/** Returns a quantity that asks which of `texts` is meant. */
export function createAmbiguousQuantity(
  texts: string[],
  decimalSeparator: DecimalSeparator | null,
): Quantity {
  const quantities = texts.map((text) => parseQuantity(text, decimalSeparator));
  const options = new Set(quantities.flatMap((quantity) => quantity.amount ?? quantity.options));
  return { ...UNSTATED_QUANTITY, problem: 'ambiguousQuantity', options: [...options] };
}

type SalesUnit = { unit: string; packSize: number };

/** Returns the amount in the unit in which `product` is sold, before rounding to whole packs. */
export function convertQuantity({ amount, unit, metersEach }: Quantity, product: SalesUnit): number | null {
  if (amount === null) return null;
  const productUnit = findQuantityUnit(product.unit);
  if (unit === 'kilometer' && productUnit === 'meter') return Math.round(amount * METERS_PER_KILOMETER);
  if (metersEach && productUnit === 'meter') return amount * metersEach;
  return unit === 'pack' && productUnit !== 'pack' ? amount * product.packSize : amount;
}

/** True for a length of a product that is not sold by length: 100 m are not 100 rings. */
export function hasUnitMismatch({ unit }: Quantity, product: SalesUnit): boolean {
  const productUnit = findQuantityUnit(product.unit);
  const isLength = unit === 'meter' || unit === 'kilometer';
  return isLength && productUnit !== 'meter' && productUnit !== unit;
}
