import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

import { MAX_STORED_CHARACTER_COUNT } from '../storage/storage-limits';
import { omitProducts } from '../watch-list/omit-products';
import type { ListSnapshot } from '../watch-list/watch-list-queries';

type DehydratedQuery = DehydratedState['queries'][number];

const ONE_DAY_MS = 24 * 60 * 60_000;

/** Query options for data that a tab needs in order to open offline. */
export const PERSIST_ALWAYS = { gcTime: Infinity, meta: { cachePriority: 3 } };

/** Query options for the detail of an order, a quote or a watch list. The newest that fit are stored. */
export const PERSIST_DETAIL = { gcTime: Infinity, meta: { cachePriority: 2 } };

/** Query options for catalog data, which gets the room that is left. */
export const PERSIST_RECENT = { gcTime: ONE_DAY_MS, meta: { cachePriority: 1 } };

const MAX_PERSISTED_PAGE_COUNT = 3;

function getCachePriority(query: Pick<DehydratedQuery, 'meta'>): number {
  return Number(query.meta?.cachePriority ?? 0);
}

export function isPersistedQuery(query: Pick<DehydratedQuery, 'meta' | 'state'>): boolean {
  return getCachePriority(query) > 0 && query.state.data !== undefined;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPageCount(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Drops the error of a failed refetch, and marks the data for refetching after the next launch. */
function prepareForStorage(query: DehydratedQuery): DehydratedQuery {
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: limitPageCount(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Returns `query`, or its smaller form if it has one and exceeds `maxCharacterCount`. */
function shrinkToFit(query: DehydratedQuery, maxCharacterCount: number): DehydratedQuery {
  if (query.queryKey[0] !== 'watchList' || JSON.stringify(query).length <= maxCharacterCount) return query;
  return { ...query, state: { ...query.state, data: omitProducts(query.state.data as ListSnapshot) } };
}

function compareByImportance(first: DehydratedQuery, second: DehydratedQuery): number {
  return (
    getCachePriority(second) - getCachePriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Returns the most important of `queries` that fit into the cache's size limit together. */
export function selectQueriesToStore(queries: DehydratedQuery[]): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = [];
  let freeCharacterCount = MAX_STORED_CHARACTER_COUNT;
  for (const fullQuery of queries.map(prepareForStorage).sort(compareByImportance)) {
    const query = shrinkToFit(fullQuery, freeCharacterCount);
    const characterCount = JSON.stringify(query).length;
    if (characterCount > freeCharacterCount) continue;
    selectedQueries.push(query);
    freeCharacterCount -= characterCount;
  }
  return selectedQueries;
}
