import { Counter } from '../collections/counter';
import { getListCount } from '../collections/packed-lists';
import type { FacetIndex } from '../indexing/facet-index';
import type { Buyer } from '../search-request';
import { type FacetSelection, NO_FACET } from './facet-selection';
import { FILTER, type FilteredMatches, NO_PRICE } from './product-filter';

export type PriceRange = { minCents: number; maxCents: number };

/** Reused for all requests, because allocating them costs more than counting a typical result. */
export type FacetCounters = { combinationCounts: Counter; valueCounts: Counter };

export function createFacetCounters(index: FacetIndex): FacetCounters {
  return {
    combinationCounts: new Counter(getListCount(index.combinations)),
    valueCounts: new Counter(index.values.length),
  };
}

/** Counts the matches of each facet value, by value id. The next call overwrites the result. */
export function countFacetValues(
  index: FacetIndex,
  filtered: FilteredMatches,
  selection: FacetSelection,
  { combinationCounts, valueCounts }: FacetCounters,
): Counter {
  countCombinations(index, filtered, combinationCounts);
  valueCounts.clear();
  const { offsets, values: valueIds } = index.combinations;
  for (const combinationId of combinationCounts.keys) {
    const failedFacet = selection.getFailedFacet(combinationId);
    const count = combinationCounts.get(combinationId);
    const end = offsets[combinationId + 1] ?? 0;
    for (let offset = offsets[combinationId] ?? 0; offset < end; offset += 1) {
      const valueId = valueIds[offset] ?? 0;
      if (failedFacet === NO_FACET || failedFacet === index.values[valueId]?.facetId)
        valueCounts.add(valueId, count);
    }
  }
  return valueCounts;
}

export function countAvailable(
  { matches, failedFilters }: FilteredMatches,
  buyer: Buyer,
  kind: 'inStockAtBranch' | 'deliverable',
): number {
  const availableProducts = buyer[kind];
  const ownFilter = FILTER[kind];
  let count = 0;
  for (let position = 0; position < matches.length; position += 1) {
    if (passesAllBut(failedFilters[position], ownFilter))
      count += availableProducts.getBit(matches[position] ?? 0);
  }
  return count;
}

/** Returns null if no match has a price. */
export function findPriceRange({ failedFilters, netPricesCents }: FilteredMatches): PriceRange | null {
  let minCents = Infinity;
  let maxCents = -Infinity;
  for (let position = 0; position < netPricesCents.length; position += 1) {
    const priceCents = netPricesCents[position] ?? NO_PRICE;
    if (priceCents === NO_PRICE || !passesAllBut(failedFilters[position], FILTER.price)) continue;
    if (priceCents < minCents) minCents = priceCents;
    if (priceCents > maxCents) maxCents = priceCents;
  }
  return minCents <= maxCents ? { minCents, maxCents } : null;
}

function countCombinations(
  index: FacetIndex,
  { matches, failedFilters }: FilteredMatches,
  counts: Counter,
): void {
  counts.clear();
  for (let position = 0; position < matches.length; position += 1) {
    if (!passesAllBut(failedFilters[position], FILTER.facetValues)) continue;
    counts.add(index.combinationIds[matches[position] ?? 0] ?? 0, 1);
  }
}

function passesAllBut(failedFilters: number | undefined, ignoredFilter: number): boolean {
  return failedFilters === 0 || failedFilters === ignoredFilter;
}
