import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../device/device-adapters';

/** `setState` returns the promise of its storage write. Await it where the write has to be durable. */
export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', unknown]]>;

type PersistedStoreOptions<State> = {
  key: string;
  /** A change of the stored shape needs a higher version and a `migrate` function. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
};

/** Creates a store that holds `initialState` until `store.persist.rehydrate()` resolves. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { key, version, initialState, migrate }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}

/** Creates a store and resolves once it holds the stored state. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  options: PersistedStoreOptions<State>,
): Promise<PersistedStore<State>> {
  const store = createPersistedStore(storage, options);
  await store.persist.rehydrate();
  return store;
}
