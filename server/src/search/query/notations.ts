import { getShape, isBreakerRating, MIN_PART_NUMBER_LENGTH } from './shapes';

/** `factor` of the small unit make one of the large unit. */
const UNIT_SCALES = [
  { small: 'ma', large: 'a', factor: 1000 },
  { small: 'mah', large: 'ah', factor: 1000 },
  { small: 'w', large: 'kw', factor: 1000 },
  { small: 'mm', large: 'm', factor: 1000 },
  { small: 'mm', large: 'cm', factor: 10 },
  { small: 'cm', large: 'm', factor: 100 },
];
const SIGNIFICANT_DIGITS = 10;

/** Residual currents are also written in amperes without a unit, as in "40/0,03". */
const RESIDUAL_CURRENTS = [
  { milliamperes: '10', amperes: '0.01' },
  { milliamperes: '30', amperes: '0.03' },
  { milliamperes: '100', amperes: '0.1' },
  { milliamperes: '300', amperes: '0.3' },
  { milliamperes: '500', amperes: '0.5' },
];

const RANGE_SHAPE = /^(nx)?nnu$/;
const DIMENSIONS = /^(?<sizes>(?:[a-z]+ )?[\d.]+(?: [xg] [\d.]+)+)(?: q?mm)?$/;
/** Every metric cable gland has a pitch of 1.5, so catalogs write "M20" for "M20x1,5". */
const GLAND_THREAD = /^m \d\d x 1\.5( mm)?$/;
/** From this size on, two numbers are width and height rather than core count and cross-section. */
const MIN_SWAPPABLE_SIZE = 15;

/** Lists the other ways in which catalogs write the same value. */
export function listNotations(tokens: readonly string[]): string[][] {
  return listNotationTexts(tokens)
    .filter((text) => text !== tokens.join(' '))
    .map((text) => text.split(' '));
}

function listNotationTexts(tokens: readonly string[]): string[] {
  const [first = '', second = ''] = tokens;
  if (isBreakerRating(tokens)) return listBreakerNotations(first, second);

  const shape = getShape(tokens);
  if (shape === 'n') return listNumberNotations(first);
  if (shape === 'nu') return [...convertUnit(first, second), ...listUnitNotations(first, second)];
  if (shape === 'nw' && second === 'er') return [`${first} fach`, ...listUnitNotations(first, 'fach')];
  if (shape === 'nw' && second === 'f') return [`${first} fach`];
  if (RANGE_SHAPE.test(shape)) return listRangeNotations(tokens);
  if (GLAND_THREAD.test(tokens.join(' '))) return [`m ${second}`];

  const sizes = DIMENSIONS.exec(tokens.join(' '))?.groups?.sizes;
  return sizes === undefined ? [] : listDimensionNotations(sizes);
}

function listBreakerNotations(characteristic: string, current: string): string[] {
  return [
    `${characteristic} ${current}`,
    `${characteristic} ${current} a`,
    `${current} a ${characteristic}`,
    ...['char', 'charakt', 'charakteristik'].map((word) => `${characteristic} ${word} ${current} a`),
  ];
}

function listNumberNotations(number: string): string[] {
  if (RESIDUAL_CURRENTS.some(({ amperes }) => amperes === number)) return convertUnit(number, 'a');
  // Spreadsheets drop the leading zero of a part number.
  return number.length >= MIN_PART_NUMBER_LENGTH ? [`0${number}`] : [];
}

function convertUnit(number: string, unit: string): string[] {
  return UNIT_SCALES.flatMap(({ small, large, factor }) => {
    if (unit === small) return formatQuantity(Number(number) / factor, large);
    return unit === large ? formatQuantity(Number(number) * factor, small) : [];
  });
}

function formatQuantity(value: number, unit: string): string {
  return `${Number(value.toPrecision(SIGNIFICANT_DIGITS))} ${unit}`;
}

function listUnitNotations(number: string, unit: string): string[] {
  switch (unit) {
    case 'qmm':
      // Catalogs drop the unit ("H07V-K 2,5") or lose its exponent ("2,5 mm").
      return number.includes('.') ? [number, `${number} mm`] : [number];
    case 'mm':
      return [`${number} qmm`, `${number} x`, `x ${number}`];
    case 'm':
      // The length of a ring or a drum has no unit: "NYM-J 3x1,5 Ri.100".
      return [`ri ${number}`, `tr ${number}`];
    case 'a':
      return RESIDUAL_CURRENTS.map(({ amperes }) => `${number} ${amperes}`);
    case 'ma':
      return RESIDUAL_CURRENTS.filter(({ milliamperes }) => milliamperes === number).map(
        ({ amperes }) => amperes,
      );
    case 'v':
      return [`${number} vac`, `${number} vdc`];
    case 'vac':
      return [`${number} v ac`, `ac ${number} v`];
    case 'vdc':
      return [`${number} v dc`, `dc ${number} v`, `${number} v ac dc`, `${number} vac dc`];
    case 'adrig':
      return [`${number} x`, `${number} g`];
    case 'fach':
      return [`${number} f`, `${number} leiter`];
    default:
      return [];
  }
}

/** Catalogs drop the unit of a range, or give only its upper end: "bis 4 mm²" for "0,14-4 mm²". */
function listRangeNotations(tokens: readonly string[]): string[] {
  const withoutUnit = tokens.slice(0, -1).join(' ');
  return tokens.at(-1) === 'qmm' ? [withoutUnit, tokens.slice(-2).join(' ')] : [withoutUnit];
}

function listDimensionNotations(sizes: string): string[] {
  return listArrangements(sizes).flatMap((arrangement) => [
    arrangement,
    `${arrangement} mm`,
    `${arrangement} qmm`,
  ]);
}

/** Width and height come in either order, and a cable with an earth conductor has a G for the x. */
function listArrangements(sizes: string): string[] {
  const [first, , second, ...rest] = sizes.split(' ');
  if (rest.length > 0) return [sizes];
  if (Math.min(Number(first), Number(second)) >= MIN_SWAPPABLE_SIZE) return [sizes, `${second} x ${first}`];
  return [`${first} x ${second}`, `${first} g ${second}`];
}
