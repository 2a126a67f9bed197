export const BASIS_POINTS_PER_WHOLE = 10_000;

export type PricedQuantity = {
  qty: number;
  /** Price of `priceUnit` units. */
  unitPriceCents: number;
  priceUnit: number;
};

/** Divides two non-negative integers and rounds half up. */
export function divideRoundingHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((2n * dividend + divisor) / (2n * divisor));
}

export function calculateLineTotalCents({ qty, unitPriceCents, priceUnit }: PricedQuantity): number {
  return divideRoundingHalfUp(BigInt(qty) * BigInt(unitPriceCents), BigInt(priceUnit));
}

/** Sums the line totals, each rounded on its own. */
export function calculateTotalCents(lines: readonly PricedQuantity[]): number {
  return lines.reduce((totalCents, line) => totalCents + calculateLineTotalCents(line), 0);
}

/** Rounds half up without BigInt, because search calls it for every match. Exact up to 9e11 cents. */
export function applyDiscount(listPriceCents: number, discountBasisPoints: number): number {
  const scaledCents = listPriceCents * (BASIS_POINTS_PER_WHOLE - discountBasisPoints);
  return Math.floor((scaledCents + BASIS_POINTS_PER_WHOLE / 2) / BASIS_POINTS_PER_WHOLE);
}
