export const COPPER = {
  metalCode: 'CU',
  /** The copper price that list prices already include. */
  basePriceCentsPer100Kg: 15_000,
  /** Comes to 900.00 per 100 kg with the procurement rate. */
  quotation: { priceCentsPer100Kg: 89_109, procurementBasisPoints: 100 },
};
