import fc from 'fast-check';
import { isValidQuantity, normalizeQuantity } from './quantity';

describe('normalizeQuantity', () => {
  it('keeps a multiple of the pack size', () => {
    expect(normalizeQuantity(100, 50)).toEqual({ qty: 100, adjustment: null });
  });

  it('rounds up to the next pack', () => {
    expect(normalizeQuantity(120, 50)).toEqual({ qty: 150, adjustment: 'roundedUp' });
  });

  it('raises 0 to one pack', () => {
    expect(normalizeQuantity(0, 50)).toEqual({ qty: 50, adjustment: 'roundedUp' });
  });

  it('caps at the last whole pack below the maximum', () => {
    expect(normalizeQuantity(99_990, 50)).toEqual({ qty: 99_950, adjustment: 'capped' });
  });

  it('always returns a valid quantity', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -10, max: 200_000 }),
        fc.integer({ min: 1, max: 99_999 }),
        (requestedQty, packSize) => {
          expect(isValidQuantity(normalizeQuantity(requestedQty, packSize).qty, packSize)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('isValidQuantity', () => {
  it.each([0, -50, 120, 100_000])('refuses %d for packs of 50', (qty) => {
    expect(isValidQuantity(qty, 50)).toBe(false);
  });

  it('accepts the maximum', () => {
    expect(isValidQuantity(99_999, 1)).toBe(true);
  });
});
