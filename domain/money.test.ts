import fc from 'fast-check';
import { applyDiscount, calculateLineTotalCents, calculateTotalCents } from './money';

function divideWithRemainder(dividend: bigint, divisor: bigint) {
  const isRoundedUp = (dividend % divisor) * 2n >= divisor;
  return Number(dividend / divisor + (isRoundedUp ? 1n : 0n));
}

const priceCentsArbitrary = fc.integer({ min: 0, max: 1_000_000_000 });

describe('calculateLineTotalCents', () => {
  it.each([
    { qty: 150, unitPriceCents: 1235, priceUnit: 100, expected: 1853 },
    { qty: 50, unitPriceCents: 3205, priceUnit: 100, expected: 1603 },
    { qty: 1, unitPriceCents: 149, priceUnit: 100, expected: 1 },
  ])('rounds $qty at $unitPriceCents per $priceUnit to $expected', ({ expected, ...line }) => {
    expect(calculateLineTotalCents(line)).toBe(expected);
  });

  it('equals a BigInt reference', () => {
    const lineArbitrary = fc.record({
      qty: fc.integer({ min: 1, max: 99_999 }),
      unitPriceCents: priceCentsArbitrary,
      priceUnit: fc.constantFrom(1, 3, 10, 100, 1000),
    });

    fc.assert(
      fc.property(lineArbitrary, (line) => {
        const expected = divideWithRemainder(
          BigInt(line.qty) * BigInt(line.unitPriceCents),
          BigInt(line.priceUnit),
        );
        expect(calculateLineTotalCents(line)).toBe(expected);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('calculateTotalCents', () => {
  it('rounds each line before summing', () => {
    const line = { qty: 150, unitPriceCents: 1235, priceUnit: 100 };

    expect(calculateTotalCents([line, line])).toBe(3706);
  });
});

describe('applyDiscount', () => {
  it('rounds half a cent up', () => {
    expect(applyDiscount(1001, 5000)).toBe(501);
  });

  it('equals a BigInt reference', () => {
    fc.assert(
      fc.property(priceCentsArbitrary, fc.integer({ min: 0, max: 10_000 }), (priceCents, basisPoints) => {
        const expected = divideWithRemainder(BigInt(priceCents) * BigInt(10_000 - basisPoints), 10_000n);
        expect(applyDiscount(priceCents, basisPoints)).toBe(expected);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
