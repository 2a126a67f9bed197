import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';

/** `selectedBranchId` is null while the user's default branch applies. */
type BranchState = { selectedBranchId: string | null };

export type BranchStore = PersistedStore<BranchState>;

export function loadBranchStore(userStorage: KeyValueStorage): Promise<BranchStore> {
  return loadPersistedStore<BranchState>(userStorage, {
    key: 'branch',
    version: 1,
    initialState: { selectedBranchId: null },
  });
}
