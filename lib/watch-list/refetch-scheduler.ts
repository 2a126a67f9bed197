import type { UserContext } from '../services/core-services';
import { getListKey, SUMMARIES_KEY } from './watch-list-queries';

const REFETCH_DELAY_MS = 1000;

/** Returns a function that refetches an edited list after a pause, so that a series of taps costs one download. */
export function createRefetchScheduler({
  queryClient,
  sessionSignal,
}: UserContext): (listId: string) => void {
  const editedListIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  sessionSignal.addEventListener('abort', () => clearTimeout(timer));

  function refetchLists(): void {
    for (const queryKey of [SUMMARIES_KEY, ...Array.from(editedListIds, getListKey)]) {
      void queryClient.invalidateQueries({ queryKey });
    }
    editedListIds.clear();
  }

  return (listId) => {
    editedListIds.add(listId);
    clearTimeout(timer);
    timer = setTimeout(refetchLists, REFETCH_DELAY_MS);
  };
}
