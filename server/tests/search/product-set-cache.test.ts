import { describe, expect, it } from 'vitest';
import { encodeOccurrence } from '../../src/search/indexing/text-index';
import { MAX_CACHED_SET_COUNT, ProductSetCache } from '../../src/search/results/product-set-cache';

describe('ProductSetCache', () => {
  it('leaves nothing of an evicted set in the one that replaces it', () => {
    const cache = new ProductSetCache(2);
    for (let count = 0; count < MAX_CACHED_SET_COUNT; count += 1)
      cache.getProductSet(Uint32Array.of(encodeOccurrence(0)));

    const { products, headingProducts } = cache.getProductSet(Uint32Array.of(encodeOccurrence(1)));

    expect([products.has(0), headingProducts.has(0), products.has(1)]).toEqual([false, false, true]);
  });
});
