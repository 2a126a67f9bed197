import { BASIS_POINTS_PER_WHOLE, calculateTotalCents, divideRoundingHalfUp } from './money';

const MILLIGRAMS_PER_KG = 1_000_000;
const UNITS_PER_STATED_WEIGHT = 1000;
const KG_PER_QUOTATION = 100;

export type MetalQuotation = {
  priceCentsPer100Kg: number;
  procurementBasisPoints: number;
};

type MetalContent = {
  weightKgPer1000Units: number;
  /** The metal price that the list price already includes. */
  basePriceCentsPer100Kg: number;
};

/** Returns the surcharge for `priceUnit` units, or 0 if the quotation is below the base price. */
export function calculateMetalSurchargeCents(
  metal: MetalContent,
  quotation: MetalQuotation,
  priceUnit: number,
): number {
  const scaledPriceDifference =
    quotation.priceCentsPer100Kg * (BASIS_POINTS_PER_WHOLE + quotation.procurementBasisPoints) -
    metal.basePriceCentsPer100Kg * BASIS_POINTS_PER_WHOLE;
  if (scaledPriceDifference <= 0) return 0;

  const weightMilligrams = Math.round(metal.weightKgPer1000Units * MILLIGRAMS_PER_KG);
  return divideRoundingHalfUp(
    BigInt(weightMilligrams) * BigInt(priceUnit) * BigInt(scaledPriceDifference),
    BigInt(MILLIGRAMS_PER_KG * UNITS_PER_STATED_WEIGHT * KG_PER_QUOTATION * BASIS_POINTS_PER_WHOLE),
  );
}

type SurchargedLine = { qty: number; priceUnit: number; metalSurchargeCents: number };

/** Returns the surcharge's share of the total of a cart or an order. */
export function calculateMetalSurchargeTotalCents(lines: readonly SurchargedLine[]): number {
  return calculateTotalCents(lines.map((line) => ({ ...line, unitPriceCents: line.metalSurchargeCents })));
}
