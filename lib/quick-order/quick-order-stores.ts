import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';
import type { ReviewRow } from './review-row';

export type ListSource = { type: 'text'; text: string } | { type: 'file'; name: string };

/** The review is open while it has rows. */
export type ReviewState = {
  source: ListSource | null;
  rows: ReviewRow[];
  /** The numbers of all rows that the review started with. */
  initialRowNumbers: number[];
  hasEdits: boolean;
};

export type QuickOrderStores = {
  draftStore: PersistedStore<{ text: string }>;
  /** Lives in memory, because the candidates of a long list exceed the size of a storage entry. */
  reviewStore: StoreApi<ReviewState>;
};

export async function loadQuickOrderStores(userStorage: KeyValueStorage): Promise<QuickOrderStores> {
  return {
    draftStore: await loadPersistedStore(userStorage, {
      key: 'quick-order',
      version: 1,
      initialState: { text: '' },
    }),
    reviewStore: createStore<ReviewState>(() => ({
      source: null,
      rows: [],
      initialRowNumbers: [],
      hasEdits: false,
    })),
  };
}
