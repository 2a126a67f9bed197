import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';
import { toSearchQuery } from './search-criteria';

const MAX_RECENT_SEARCH_COUNT = 10;

/** `queries` starts with the most recent one. */
type RecentSearchState = { queries: string[] };

export type RecentSearchStore = PersistedStore<RecentSearchState>;

export function loadRecentSearchStore(userStorage: KeyValueStorage): Promise<RecentSearchStore> {
  return loadPersistedStore<RecentSearchState>(userStorage, {
    key: 'recent-searches',
    version: 1,
    initialState: { queries: [] },
  });
}

export function addRecentSearch(store: RecentSearchStore, text: string): void {
  const query = toSearchQuery(text);
  if (query === undefined) return;

  const otherQueries = store
    .getState()
    .queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
  store.setState({ queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT) });
}

export function clearRecentSearches(store: RecentSearchStore): void {
  store.setState({ queries: [] });
}
