import type { SearchIndex } from '../indexing/search-index';
import type { Buyer, Filters } from '../search-request';
import { FacetSelection, NO_FACET } from './facet-selection';

/** Bit flags. A facet ignores its own filter, so counting needs to know which filters a product fails. */
export const FILTER = { facetValues: 1, price: 2, inStockAtBranch: 4, deliverable: 8, isNew: 16 } as const;

export type FilteredMatches = {
  /** The product indexes before filtering. */
  matches: Uint32Array;
  /** By position in `matches`: the `FILTER` flags of the filters that the product fails. */
  failedFilters: Uint8Array;
  /** The product indexes that pass every filter. */
  hits: Uint32Array;
};

export class ProductFilter {
  readonly selection: FacetSelection;
  readonly acceptsAll: boolean;

  constructor(
    private readonly index: SearchIndex,
    readonly filters: Filters,
    readonly buyer: Buyer,
  ) {
    this.selection = new FacetSelection(index.facets, filters);
    this.acceptsAll = Object.values(filters).every((value) => value === undefined);
  }

  apply(matches: Uint32Array): FilteredMatches {
    const failedFilters = new Uint8Array(matches.length);
    if (this.acceptsAll) return { matches, failedFilters, hits: matches };

    const hits = new Uint32Array(matches.length);
    let hitCount = 0;
    for (let position = 0; position < matches.length; position += 1) {
      const productIndex = matches[position] ?? 0;
      failedFilters[position] = this.getFailedFilters(productIndex);
      if (failedFilters[position] !== 0) continue;
      hits[hitCount] = productIndex;
      hitCount += 1;
    }
    return { matches, failedFilters, hits: hits.subarray(0, hitCount) };
  }

  accepts(productIndex: number): boolean {
    return this.getFailedFilters(productIndex) === 0;
  }

  private getFailedFilters(productIndex: number): number {
    const { index, filters, buyer } = this;
    const combinationId = index.facets.combinationIds[productIndex] ?? 0;
    let failedFilters = 0;
    if (this.selection.getFailedFacet(combinationId) !== NO_FACET) failedFilters |= FILTER.facetValues;
    if (!this.isInPriceRange(productIndex)) failedFilters |= FILTER.price;
    if (filters.inStockAtBranch && !buyer.inStockAtBranch.has(productIndex))
      failedFilters |= FILTER.inStockAtBranch;
    if (filters.deliverable && !buyer.deliverable.has(productIndex)) failedFilters |= FILTER.deliverable;
    if (filters.isNew && index.products.isNew[productIndex] === 0) failedFilters |= FILTER.isNew;
    return failedFilters;
  }

  private isInPriceRange(productIndex: number): boolean {
    const { minPriceCents, maxPriceCents } = this.filters;
    if (minPriceCents === undefined && maxPriceCents === undefined) return true;
    const priceCents = this.buyer.prices.getNetPriceCents(productIndex);
    return (
      priceCents !== null && priceCents >= (minPriceCents ?? 0) && priceCents <= (maxPriceCents ?? Infinity)
    );
  }
}
