import { isNumber } from '../normalize';
import { findUnit } from '../units';

/** Another way to write a quantity. One that ends in a number must not be followed by a unit. */
type Notation = string[];

/** `factor` of the small unit make one of the large unit. */
const UNIT_SCALES = [
  { small: 'ma', large: 'a', factor: 1000 },
  { small: 'mah', large: 'ah', factor: 1000 },
  { small: 'w', large: 'kw', factor: 1000 },
  { small: 'mm', large: 'm', factor: 1000 },
  { small: 'mm', large: 'cm', factor: 10 },
  { small: 'cm', large: 'm', factor: 100 },
];
const MIN_PART_NUMBER_LENGTH = 5;
const SIGNIFICANT_DIGITS = 10;

const RESIDUAL_CURRENTS_IN_AMPERES = ['0.01', '0.03', '0.1', '0.3', '0.5'];
const TRIPPING_CHARACTERISTIC = /^([bcdkz]) (0\.5|1\.6|[1-468]|1[036]|2[05]|32|40|50|63|80|100|125)( a)?$/;
/** From this size on, two numbers are width and height rather than core count and cross-section. */
const MIN_SWAPPABLE_SIZE = 15;

/** Describes tokens with one letter each: n for a number, x for the times sign, u for a unit, w otherwise. */
export function getShape(tokens: readonly string[]): string {
  return tokens.map(getTokenShape).join('');
}

/** "30 mA", "3 x 1,5" or "40 x 60 mm" */
export function isQuantity(tokens: readonly string[]): boolean {
  return /^n(u|(xn)+u?)$/.test(getShape(tokens));
}

/** "221-413", "MBN116" or "1408", but not "B16", "IP44" or "230 V" */
export function isPartNumber(tokens: readonly string[]): boolean {
  if (!tokens.some(isNumber) || isQuantity(tokens) || isLabeledValue(tokens)) return false;
  return tokens.join('').length >= MIN_PART_NUMBER_LENGTH || tokens.some((token) => /^\d{3}/.test(token));
}

/** A class or standard and its value, which mean nothing apart: "Typ A", "IP 44", "DIN 934". */
export function isLabeledValue(tokens: readonly string[]): boolean {
  return /^(type? (ac|[a-f\d])|(ip|ik|cat|kat|din|ral|pg|dn|awg|m) \d+|[ck]at \d [ae])$/.test(
    tokens.join(' '),
  );
}

/** Lists the notations that catalogs use for the same quantity. None of them changes its value. */
export function listNotations(tokens: readonly string[]): Notation[] {
  const [, characteristic, current] = TRIPPING_CHARACTERISTIC.exec(tokens.join(' ')) ?? [];
  if (characteristic && current) return listBreakerNotations(characteristic, current);

  const [number = '', unit = ''] = tokens;
  const shape = getShape(tokens);
  if (shape === 'nu') return [...convertUnit(number, unit), ...listUnitNotations(number, unit)];
  if (shape === 'n' && RESIDUAL_CURRENTS_IN_AMPERES.includes(number)) return convertUnit(number, 'a');
  // Spreadsheets drop the leading zero of a part number.
  if (shape === 'n' && number.length >= MIN_PART_NUMBER_LENGTH) return [[`0${number}`]];
  if (/^w?n(xn)+u?$|^nwnu?$/.test(shape)) return listDimensionNotations(tokens);
  return [];
}

function getTokenShape(token: string): string {
  if (isNumber(token)) return 'n';
  if (token === 'x') return 'x';
  return findUnit(token) ? 'u' : 'w';
}

function listBreakerNotations(characteristic: string, current: string): Notation[] {
  return [
    [characteristic, current],
    [characteristic, current, 'a'],
    [current, 'a', characteristic],
    ...['char', 'charakt', 'charakteristik'].map((word) => [characteristic, word, current, 'a']),
  ];
}

export function isBreakerRating(tokens: readonly string[]): boolean {
  return TRIPPING_CHARACTERISTIC.test(tokens.join(' '));
}

function convertUnit(number: string, unit: string): Notation[] {
  return UNIT_SCALES.flatMap(({ small, large, factor }) => {
    if (unit === small) return [[formatNumber(Number(number) / factor), large]];
    return unit === large ? [[formatNumber(Number(number) * factor), small]] : [];
  });
}

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
}

function listUnitNotations(number: string, unit: string): Notation[] {
  switch (unit) {
    case 'qmm':
      // Catalogs drop the unit ("H07V-K 2,5") or lose its exponent ("2,5 mm").
      return number.includes('.') ? [[number], [number, 'mm']] : [[number]];
    case 'mm':
      return [
        [number, 'qmm'],
        [number, 'x'],
        ['x', number],
      ];
    case 'a':
      return RESIDUAL_CURRENTS_IN_AMPERES.map((residualCurrent) => [number, residualCurrent]);
    case 'ma':
      return convertUnit(number, unit)
        .map((notation) => notation.slice(0, 1))
        .filter(([amperes = '']) => RESIDUAL_CURRENTS_IN_AMPERES.includes(amperes));
    case 'v':
      return [
        [number, 'vac'],
        [number, 'vdc'],
      ];
    case 'vac':
    case 'vdc':
      return [
        [number, 'v', unit.slice(1)],
        [unit.slice(1), number, 'v'],
        [number, 'v', 'ac', 'dc'],
      ];
    case 'fach':
      return [
        [number, 'f'],
        [number, 'leiter'],
      ];
    default:
      return [];
  }
}

/** Dimensions come with and without their unit, and cables with an earth conductor use G for x. */
function listDimensionNotations(tokens: readonly string[]): Notation[] {
  const unit = tokens.at(-1);
  const hasImpliedUnit = unit === 'mm' || unit === 'qmm';
  const sizes = hasImpliedUnit ? tokens.slice(0, -1) : [...tokens];
  const [first = '', sign, second = ''] = sizes;

  const notations = hasImpliedUnit ? [sizes] : [];
  if (sizes.length === 3 && (sign === 'x' || sign === 'g'))
    notations.push([first, sign === 'x' ? 'g' : 'x', second]);
  if (sizes.length === 3 && sign === 'x' && Math.min(Number(first), Number(second)) >= MIN_SWAPPABLE_SIZE) {
    notations.push([second, 'x', first]);
  }
  return notations.flatMap((notation) => [notation, [...notation, 'mm'], [...notation, 'qmm']]);
}
