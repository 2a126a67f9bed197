import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { useIsOffline } from '../connectivity/use-is-offline';
import { useEditQueue } from './use-watch-lists';

const SLOW_SYNC_THRESHOLD_MS = 1500;

/** True while a list has unsent edits, except for the moment that they take on a good connection. */
export function useIsWaitingToSync(listId: string): boolean {
  const isOffline = useIsOffline();
  const hasPendingEdits = useEditQueue((queue) => queue.pendingEdits.some((edit) => edit.list.id === listId));
  const [isSyncSlow, debounce] = useDebounce(hasPendingEdits, SLOW_SYNC_THRESHOLD_MS);
  // useDebounce does not clear its timer on unmount.
  useEffect(() => () => debounce.cancel(), [debounce]);
  return hasPendingEdits && (isOffline || isSyncSlow);
}
