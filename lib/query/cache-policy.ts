import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

type DehydratedQuery = DehydratedState['queries'][number];

/** Query options for data that a tab needs in order to open offline. */
export const PERSIST_ALWAYS = { gcTime: Infinity, meta: { cachePriority: 2 } };

/** Query options for details. The most recently fetched ones are stored while there is room. */
export const PERSIST_RECENT = { gcTime: Infinity, meta: { cachePriority: 1 } };

/** At up to 3 UTF-8 bytes a character, this stays under Android's 2 MB limit for one entry. */
const MAX_CACHE_CHARACTER_COUNT = 650_000;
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

function compareByImportance(first: DehydratedQuery, second: DehydratedQuery): number {
  return (
    getCachePriority(second) - getCachePriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Returns the most important of `queries` that fit into the cache's size limit together. */
export function selectQueriesToStore(queries: DehydratedQuery[]): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = [];
  let freeCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  for (const query of queries.map(prepareForStorage).sort(compareByImportance)) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > freeCharacterCount) continue;
    selectedQueries.push(query);
    freeCharacterCount -= characterCount;
  }
  return selectedQueries;
}
