import type { FacetFilter, FacetOption } from './facets';
import { hasPriceBound, type PriceRange } from './price-range';

const COLLAPSED_OPTION_COUNT = 6;

export type SearchFilters = {
  inStockAtBranch: boolean;
  deliverable: boolean;
  facetFilters: FacetFilter[];
  priceRange: PriceRange;
};

export const NO_FILTERS: SearchFilters = {
  inStockAtBranch: false,
  deliverable: false,
  facetFilters: [],
  priceRange: {},
};

export function countActiveFilters(filters: SearchFilters): number {
  const { inStockAtBranch, deliverable, facetFilters, priceRange } = filters;
  return (
    facetFilters.length + [inStockAtBranch, deliverable, hasPriceBound(priceRange)].filter(Boolean).length
  );
}

function isSameFacetFilter(first: FacetFilter, second: FacetFilter): boolean {
  return first.parameter === second.parameter && first.value === second.value;
}

export function hasFacetFilter(activeFilters: FacetFilter[], filter: FacetFilter): boolean {
  return activeFilters.some((active) => isSameFacetFilter(active, filter));
}

/** False if every result has the same value and it is not selected, so that no option would change anything. */
export function hasEffectiveOption(
  options: FacetOption[],
  filters: SearchFilters,
  totalCount: number,
): boolean {
  return options.some(
    ({ count, filter }) => count < totalCount || hasFacetFilter(filters.facetFilters, filter),
  );
}

/** Returns the most frequent and the selected options, in their original order. */
export function collapseOptions(options: FacetOption[], activeFilters: FacetFilter[]): FacetOption[] {
  const optionsByCount = [...options].sort((first, second) => second.count - first.count);
  const frequentOptions = new Set(optionsByCount.slice(0, COLLAPSED_OPTION_COUNT));
  return options.filter(
    (option) => frequentOptions.has(option) || hasFacetFilter(activeFilters, option.filter),
  );
}

/** Adds or removes `filter`. A category replaces the previous one, because the API takes only one. */
export function toggleFacetFilter(activeFilters: FacetFilter[], filter: FacetFilter): FacetFilter[] {
  if (hasFacetFilter(activeFilters, filter)) {
    return activeFilters.filter((active) => !isSameFacetFilter(active, filter));
  }
  if (filter.parameter === 'categoryId') {
    return [...activeFilters.filter((active) => active.parameter !== 'categoryId'), filter];
  }
  return [...activeFilters, filter];
}
