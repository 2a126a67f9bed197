import fc from 'fast-check';
import { calculateCheckDigit, getContainedGtin, isValidGtin, normalizeGtin } from './barcode-gtin';

describe('isValidGtin', () => {
  it.each(['95204154', '401041001009', '9521234543213', '19521234543210'])('accepts %s', (code) => {
    expect(isValidGtin(code)).toBe(true);
  });

  it.each(['', '0000000', '00000000000', '952123454321X'])('refuses the format of "%s"', (code) => {
    expect(isValidGtin(code)).toBe(false);
  });

  it('detects every change of a single digit', () => {
    const property = fc.property(
      fc.stringMatching(/^\d{12}$/),
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (payload, changedIndex, increment) => {
        const digits = Array.from(`${payload}${calculateCheckDigit(payload)}`, Number);
        const changedDigits = digits.map((digit, index) =>
          index === changedIndex ? (digit + increment) % 10 : digit,
        );

        expect(isValidGtin(changedDigits.join(''))).toBe(false);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('normalizeGtin', () => {
  it.each(['401041001009', '0401041001009', '00401041001009'])('pads %s to 14 digits', (code) => {
    expect(normalizeGtin(code)).toBe('00401041001009');
  });

  it('keeps a code that has no GTIN length', () => {
    expect(normalizeGtin('048210')).toBe('048210');
  });
});

describe('getContainedGtin', () => {
  it('returns the EAN-13 inside a carton', () => {
    expect(getContainedGtin('19521234543210')).toBe('9521234543213');
  });

  it.each([
    ['a padded EAN-13', '09521234543213'],
    ['a variable-measure item', '99521234543216'],
    ['a wrong check digit', '19521234543211'],
  ])('returns null for %s', (_description, code) => {
    expect(getContainedGtin(code)).toBeNull();
  });
});
