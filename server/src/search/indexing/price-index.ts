import type { PriceClass } from '../../modules/pricing/calculate-price';
import { Interner } from '../collections/interner';
import type { IndexedProduct } from './read-catalog';

/** The inputs of the price calculation. It holds no customer's prices. */
export type PriceIndex = {
  priceClasses: PriceClass[];
  /** By product index: an index into `priceClasses`. */
  priceClassIds: Uint32Array;
  /** By product index, with 0 for a product without a list price. */
  listPricesCents: Float64Array;
};

export class PriceIndexBuilder {
  private readonly priceClasses = new Interner<PriceClass>();
  private readonly priceClassIds: number[] = [];
  private readonly listPricesCents: number[] = [];

  addProduct(product: IndexedProduct): void {
    const priceClass: PriceClass = {
      priceUnit: product.priceUnit,
      discountGroup: product.discountGroup,
      metalCode: product.metalCode,
      metalWeightKgPer1000Units: product.metalWeightKgPer1000Units,
      metalBasePriceCentsPer100Kg: product.metalBasePriceCentsPer100Kg,
    };
    this.priceClassIds.push(this.priceClasses.intern(JSON.stringify(Object.values(priceClass)), priceClass));
    this.listPricesCents.push(product.listPriceCents ?? 0);
  }

  build(): PriceIndex {
    return {
      priceClasses: this.priceClasses.values,
      priceClassIds: new Uint32Array(this.priceClassIds),
      listPricesCents: new Float64Array(this.listPricesCents),
    };
  }
}
