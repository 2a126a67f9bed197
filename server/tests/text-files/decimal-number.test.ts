import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectDecimalSeparator, parseNumber } from '../../src/text-files/decimal-number';

describe('detectDecimalSeparator', () => {
  it.each([
    ['12,5', ','],
    ['0,125', ','],
    ['1.234,50', ','],
    ['1.000.000', ','],
    ['1234.567', '.'],
    ['1,234.50', '.'],
    ['12', null],
    ['1.234', null],
    ['1,234', null],
    ['n/a', null],
  ])('returns for %s the separator %s', (text, expected) => {
    expect(detectDecimalSeparator(text)).toBe(expected);
  });
});

describe('parseNumber', () => {
  it.each([
    ['1.234', '.', { value: 1.234 }],
    ['1.234', ',', { value: 1234 }],
    ['1.234', null, { problem: 'ambiguous' }],
    ['1,000', null, { problem: 'ambiguous' }],
    ['12,5', null, { value: 12.5 }],
    ['12,5', '.', { problem: 'otherSeparator' }],
    ['1 000', null, { value: 1000 }],
    ['.5', '.', { value: 0.5 }],
    ['1.5E+02', '.', { value: 150 }],
    ['-3', null, { value: -3 }],
    ['', null, { problem: 'notANumber' }],
    ['1,2,3', ',', { problem: 'notANumber' }],
    ['Infinity', '.', { problem: 'notANumber' }],
  ] as const)('reads "%s" with the separator %s as %o', (text, separator, expected) => {
    expect(parseNumber(text, separator)).toEqual(expected);
  });

  it.each([
    ['en-GB', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  ] as const)('reads back every amount as %s formats it', (locale, separator) => {
    const numberFormat = new Intl.NumberFormat(locale);
    const amounts = fc.nat().map((thousandths) => thousandths / 1000);

    fc.assert(
      fc.property(amounts, (value) => {
        expect(parseNumber(numberFormat.format(value), separator)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});
