import { parsePriceRange } from './price-range';

describe('parsePriceRange', () => {
  it.each([
    ['en', '19.99', 1999],
    ['en', '1,000', 100_000],
    ['de', '19,99', 1999],
    ['de', '1.000', 100_000],
  ] as const)('parses the %s amount "%s" as %i cents', (language, minText, expectedCents) => {
    expect(parsePriceRange({ minText, maxText: '' }, language)).toEqual({
      range: { minCents: expectedCents },
    });
  });

  it('leaves a blank bound open', () => {
    expect(parsePriceRange({ minText: ' ', maxText: '5' }, 'en')).toEqual({ range: { maxCents: 500 } });
  });

  it.each(['abc', '-5', '1.2.3'])('rejects "%s"', (maxText) => {
    expect(parsePriceRange({ minText: '', maxText }, 'en')).toEqual({ error: 'invalidAmount' });
  });

  it('rejects a minimum above the maximum', () => {
    expect(parsePriceRange({ minText: '5.01', maxText: '5' }, 'en')).toEqual({ error: 'invertedRange' });
  });
});
