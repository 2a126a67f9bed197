import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { getErrorBody } from '../api/api-error';
import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS, PERSIST_DETAIL } from '../query/cache-policy';
import type { UserContext } from '../services/core-services';
import type { AcknowledgedEdit, EditQueueStore } from './edit-queue';
import type { WatchListItem } from './watch-list-edit';

/** The cache is written to storage after a delay, so a younger response may be in memory only. */
const CACHE_WRITE_MARGIN_MS = 5000;

/** `revision` is that of the edit queue when the request started. */
type Snapshot = { revision: number };
type SummariesSnapshot = Snapshot & { summaries: Schemas['WatchListSummary'][] };
/** The items lack their products if the list was too large to store whole. */
type CachedList = Schemas['WatchListSummary'] & { items: WatchListItem[] };
export type ListSnapshot = Snapshot & { branchId: string; list: CachedList | null };

export const SUMMARIES_KEY: QueryKey = ['watchLists'];

/** The key has no branch, so that a list still opens offline after a change of branch. */
export function getListKey(listId: string): QueryKey {
  return ['watchList', listId];
}

export type WatchListQueries = {
  summariesQuery: UseQueryOptions<SummariesSnapshot>;
  getListQuery: (listId: string, branchId: string) => UseQueryOptions<ListSnapshot>;
};

export function createWatchListQueries(
  { api, queryClient }: UserContext,
  queueStore: EditQueueStore,
): WatchListQueries {
  async function fetchSummaries(signal: AbortSignal): Promise<SummariesSnapshot> {
    const { revision } = queueStore.getState();
    const { items } = await api.get('/watchlists', { signal });
    return { revision, summaries: items };
  }

  async function fetchList(id: string, branchId: string, signal: AbortSignal): Promise<ListSnapshot> {
    const { revision } = queueStore.getState();
    try {
      const list = await api.get('/watchlists/{id}', { path: { id }, query: { branchId }, signal });
      return { revision, branchId, list };
    } catch (error) {
      if (getErrorBody(error)?.code !== 'NOT_FOUND') throw error;
      void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
      return { revision, branchId, list: null };
    }
  }

  return {
    summariesQuery: {
      queryKey: SUMMARIES_KEY,
      queryFn: ({ signal }) => fetchSummaries(signal),
      ...PERSIST_ALWAYS,
    },
    getListQuery: (listId, branchId) => ({
      queryKey: getListKey(listId),
      queryFn: ({ signal }) => fetchList(listId, branchId, signal),
      ...PERSIST_DETAIL,
    }),
  };
}

function findCachedSummary(
  queryClient: QueryClient,
  listId: string,
): Schemas['WatchListSummary'] | undefined {
  return queryClient
    .getQueryData<SummariesSnapshot>(SUMMARIES_KEY)
    ?.summaries.find(({ id }) => id === listId);
}

/** On a device whose clock is behind, an edit must not lose to a write that the user has already seen. */
export function getEditTime(queryClient: QueryClient, listId: string, now: Date): string {
  const currentTime = now.toISOString();
  const lastWriteTime = findCachedSummary(queryClient, listId)?.updatedAt ?? currentTime;
  return lastWriteTime > currentTime ? lastWriteTime : currentTime;
}

function isRevisionStored(queryClient: QueryClient, queryKey: QueryKey, revision: number): boolean {
  const state = queryClient.getQueryState<Snapshot>(queryKey);
  if (!state?.data) return false;
  // TanStack Query takes `dataUpdatedAt` from Date.now(), not from the injected clock.
  return state.data.revision >= revision && Date.now() - state.dataUpdatedAt > CACHE_WRITE_MARGIN_MS;
}

/** True once a relaunch without a connection would show the edit's result from the cache alone. */
export function isEditInStoredCache(queryClient: QueryClient, { edit, revision }: AcknowledgedEdit): boolean {
  if (!isRevisionStored(queryClient, SUMMARIES_KEY, revision)) return false;
  const isListDeleted = findCachedSummary(queryClient, edit.list.id) === undefined;
  return isListDeleted || isRevisionStored(queryClient, getListKey(edit.list.id), revision);
}
