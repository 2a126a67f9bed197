import { LRUCache } from 'lru-cache';
import { Bitset } from '../collections/bitset';
import { getProductIndex, isInHeading } from '../indexing/text-index';

const MAX_CACHED_SET_COUNT = 100;

/** The products of an occurrence list, and those whose first occurrence in it is in their heading. */
export type ProductSet = { products: Bitset; headingProducts: Bitset };

/** Keeps the long occurrence lists of frequent terms as bitsets, in which a product is found without a scan. */
export class ProductSetCache {
  private readonly setsByOccurrences = new LRUCache<Uint32Array, ProductSet>({ max: MAX_CACHED_SET_COUNT });

  constructor(private readonly productCount: number) {}

  getProductSet(occurrences: Uint32Array): ProductSet {
    const cachedSet = this.setsByOccurrences.get(occurrences);
    if (cachedSet) return cachedSet;

    const productSet = this.buildProductSet(occurrences);
    this.setsByOccurrences.set(occurrences, productSet);
    return productSet;
  }

  private buildProductSet(occurrences: Uint32Array): ProductSet {
    const products = new Bitset(this.productCount);
    const headingProducts = new Bitset(this.productCount);
    for (let position = 0; position < occurrences.length; position += 1) {
      const occurrence = occurrences[position] ?? 0;
      const productIndex = getProductIndex(occurrence);
      if (products.has(productIndex)) continue;
      products.set(productIndex, true);
      if (isInHeading(occurrence)) headingProducts.set(productIndex, true);
    }
    return { products, headingProducts };
  }
}
