import { LRUCache } from 'lru-cache';
import { Bitset } from '../collections/bitset';
import { getProductIndex, isInHeading } from '../indexing/text-index';

export const MAX_CACHED_SET_COUNT = 64;

/** The products of an occurrence list, and those whose first occurrence in it is in their heading. */
export type ProductSet = { products: Bitset; headingProducts: Bitset };

/** Keeps the long occurrence lists of frequent terms as bitsets, in which a product is found without a scan. */
export class ProductSetCache {
  private readonly setsByOccurrences = new LRUCache<Uint32Array, ProductSet>({ max: MAX_CACHED_SET_COUNT });

  constructor(private readonly productCount: number) {}

  /** The result is valid until the next call. */
  getProductSet(occurrences: Uint32Array): ProductSet {
    const cachedSet = this.setsByOccurrences.get(occurrences);
    if (cachedSet) return cachedSet;

    const productSet = this.allocateEmptySet();
    addProducts(productSet, occurrences);
    this.setsByOccurrences.set(occurrences, productSet);
    return productSet;
  }

  /** Reuses the evicted set, because the garbage collector lets unused buffers pile up. */
  private allocateEmptySet(): ProductSet {
    const isFull = this.setsByOccurrences.size === MAX_CACHED_SET_COUNT;
    const evictedSet = isFull ? this.setsByOccurrences.pop() : undefined;
    if (!evictedSet)
      return { products: new Bitset(this.productCount), headingProducts: new Bitset(this.productCount) };

    evictedSet.products.clear();
    evictedSet.headingProducts.clear();
    return evictedSet;
  }
}

function addProducts({ products, headingProducts }: ProductSet, occurrences: Uint32Array): void {
  for (let position = 0; position < occurrences.length; position += 1) {
    const occurrence = occurrences[position] ?? 0;
    const productIndex = getProductIndex(occurrence);
    if (products.has(productIndex)) continue;
    products.set(productIndex, true);
    if (isInHeading(occurrence)) headingProducts.set(productIndex, true);
  }
}
