import { parseNumber } from './parse-number';

describe('parseNumber', () => {
  it.each([
    ['1,000', 'en', 1000],
    ['1.000', 'de', 1000],
    ['1.000', 'en', 1],
    ['1.234,56', 'de', 1234.56],
    ['12,5', 'en', 12.5],
    [' 120 ', 'de', 120],
  ] as const)('reads "%s" in %s as %d', (text, language, expected) => {
    expect(parseNumber(text, language)).toBe(expected);
  });

  it.each(['', '-5', '1e3', '12 m', '1,2,3'])('returns null for "%s"', (text) => {
    expect(parseNumber(text, 'en')).toBeNull();
  });
});
