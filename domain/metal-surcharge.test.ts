import { calculateMetalSurchargeCents, calculateMetalSurchargeTotalCents } from './metal-surcharge';

const METAL = { weightKgPer1000Units: 25.7, basePriceCentsPer100Kg: 15_000 };

describe('calculateMetalSurchargeCents', () => {
  it.each([
    { priceUnit: 1, expected: 10 },
    { priceUnit: 100, expected: 977 },
    { priceUnit: 1000, expected: 9772 },
  ])('is $expected cents for $priceUnit m of 25.7 kg/km at 525.00 plus 1 %', ({ priceUnit, expected }) => {
    const quotation = { priceCentsPer100Kg: 52_500, procurementBasisPoints: 100 };

    expect(calculateMetalSurchargeCents(METAL, quotation, priceUnit)).toBe(expected);
  });

  it('is 0 for a quotation below the base price', () => {
    const quotation = { priceCentsPer100Kg: 10_000, procurementBasisPoints: 100 };

    expect(calculateMetalSurchargeCents(METAL, quotation, 100)).toBe(0);
  });
});

describe('calculateMetalSurchargeTotalCents', () => {
  it('sums the surcharge of the ordered quantities', () => {
    const lines = [
      { qty: 150, priceUnit: 100, metalSurchargeCents: 977 },
      { qty: 10, priceUnit: 1, metalSurchargeCents: 0 },
    ];

    expect(calculateMetalSurchargeTotalCents(lines)).toBe(1466);
  });
});
