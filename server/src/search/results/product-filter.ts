import type { SearchIndex } from '../indexing/search-index';
import type { Buyer, Filters } from '../search-request';
import { FacetSelection, NO_FACET } from './facet-selection';

/** Bit flags. A facet ignores its own filter, so counting needs to know which filters a product fails. */
export const FILTER = { facetValues: 1, price: 2, inStockAtBranch: 4, deliverable: 8, isNew: 16 } as const;

/** A net price is never 0. */
export const NO_PRICE = 0;

export type FilteredMatches = {
  /** The product indexes before filtering. */
  matches: Uint32Array;
  /** By position in `matches`: the `FILTER` flags of the filters that the product fails. */
  failedFilters: Uint8Array;
  /** By position in `matches`. Only products that pass all filters, or all but the price, need to have one. */
  netPricesCents: Float64Array;
  /** The number of products that pass every filter. */
  hitCount: number;
};

export class ProductFilter {
  readonly selection: FacetSelection;
  readonly acceptsAll: boolean;
  private readonly hasPriceFilter: boolean;

  constructor(
    private readonly index: SearchIndex,
    readonly filters: Filters,
    readonly buyer: Buyer,
  ) {
    this.selection = new FacetSelection(index.facets, filters);
    this.acceptsAll = Object.values(filters).every((value) => value === undefined);
    this.hasPriceFilter = filters.minPriceCents !== undefined || filters.maxPriceCents !== undefined;
  }

  apply(matches: Uint32Array): FilteredMatches {
    const failedFilters = new Uint8Array(matches.length);
    const netPricesCents = new Float64Array(matches.length);
    let hitCount = 0;
    for (let position = 0; position < matches.length; position += 1) {
      const productIndex = matches[position] ?? 0;
      const failedOtherFilters = this.acceptsAll ? 0 : this.getFailedOtherFilters(productIndex);
      const needsPrice = failedOtherFilters === 0 || this.hasPriceFilter;
      const priceCents = needsPrice ? this.buyer.prices.getNetPriceCents(productIndex) : null;
      netPricesCents[position] = priceCents ?? NO_PRICE;
      failedFilters[position] = failedOtherFilters | (this.isInPriceRange(priceCents) ? 0 : FILTER.price);
      if (failedFilters[position] === 0) hitCount += 1;
    }
    return { matches, failedFilters, netPricesCents, hitCount };
  }

  accepts(productIndex: number): boolean {
    if (this.getFailedOtherFilters(productIndex) !== 0) return false;
    return !this.hasPriceFilter || this.isInPriceRange(this.buyer.prices.getNetPriceCents(productIndex));
  }

  /** Evaluates every filter but the price. */
  private getFailedOtherFilters(productIndex: number): number {
    const { index, filters, buyer } = this;
    const combinationId = index.facets.combinationIds[productIndex] ?? 0;
    let failedFilters = 0;
    if (this.selection.getFailedFacet(combinationId) !== NO_FACET) failedFilters |= FILTER.facetValues;
    if (filters.inStockAtBranch && !buyer.inStockAtBranch.has(productIndex))
      failedFilters |= FILTER.inStockAtBranch;
    if (filters.deliverable && !buyer.deliverable.has(productIndex)) failedFilters |= FILTER.deliverable;
    if (filters.isNew && index.products.isNew[productIndex] === 0) failedFilters |= FILTER.isNew;
    return failedFilters;
  }

  private isInPriceRange(priceCents: number | null): boolean {
    if (!this.hasPriceFilter) return true;
    const { minPriceCents = 0, maxPriceCents = Infinity } = this.filters;
    return priceCents !== null && priceCents >= minPriceCents && priceCents <= maxPriceCents;
  }
}
