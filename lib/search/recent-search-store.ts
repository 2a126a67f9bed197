// SEAM: its owner replaces this file.
import type { KeyValueStorage } from '../device/device-adapters';
export type RecentSearchStore = object;
export async function loadRecentSearchStore(_userStorage: KeyValueStorage): Promise<RecentSearchStore> { return {}; }
