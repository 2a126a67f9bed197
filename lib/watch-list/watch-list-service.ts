// SEAM: its owner replaces this file.
import type { UserContext } from '../services/core-services';
export type WatchListService = object;
export async function startWatchListService(_context: UserContext): Promise<WatchListService> { return {}; }
