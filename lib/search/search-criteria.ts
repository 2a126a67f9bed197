import { MIN_SEARCH_QUERY_LENGTH } from '@/domain/limits';

import type { QueryParameters } from '../api/api-types';
import type { FacetFilter } from './facets';
import type { SearchFilters } from './search-filters';

type SearchParameters = QueryParameters<'/search'>;

export type SortOrder = NonNullable<SearchParameters['sort']>;

/** The part of the catalog that the route restricts the search to. Resetting the filters keeps it. */
export type SearchScope = { categoryId?: string; isNew: boolean };

export type SearchCriteria = {
  /** Stays the same while one search is refined, and changes when the field is emptied. */
  searchId: number;
  text: string;
  scope: SearchScope;
  filters: SearchFilters;
  sortOrder: SortOrder;
};

export function isScoped({ categoryId, isNew }: SearchScope): boolean {
  return categoryId !== undefined || isNew;
}

/** Returns the trimmed `text`, or undefined if it is too short to search for. */
export function toSearchQuery(text: string): string | undefined {
  const query = text.trim();
  return query.length >= MIN_SEARCH_QUERY_LENGTH ? query : undefined;
}

export function isSearchable({ text, scope }: SearchCriteria): boolean {
  return toSearchQuery(text) !== undefined || isScoped(scope);
}

function listFilterValues({ facetFilters }: SearchFilters, parameter: FacetFilter['parameter']): string[] {
  return facetFilters.filter((filter) => filter.parameter === parameter).map((filter) => filter.value);
}

export function toSearchParameters({ text, scope, filters, sortOrder }: SearchCriteria): SearchParameters {
  return {
    q: toSearchQuery(text),
    sort: sortOrder,
    categoryId: scope.categoryId ?? listFilterValues(filters, 'categoryId')[0],
    manufacturer: listFilterValues(filters, 'manufacturer'),
    attribute: listFilterValues(filters, 'attribute'),
    minPriceCents: filters.priceRange.minCents,
    maxPriceCents: filters.priceRange.maxCents,
    inStockAtBranch: filters.inStockAtBranch,
    deliverable: filters.deliverable,
    isNew: scope.isNew,
  };
}
