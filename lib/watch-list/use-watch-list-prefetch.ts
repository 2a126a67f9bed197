import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { useSequentialPrefetch } from '../query/use-sequential-prefetch';
import { useUserServices } from '../services/services-context';
import { selectEditsAfter } from './edit-queue';
import { getListKey, type ListSnapshot } from './watch-list-queries';

const RECENT_LIST_COUNT = 10;

type Summary = Schemas['WatchListSummary'];

// An edit that was made offline and arrives late changes a list without advancing its `updatedAt`.
function getListVersion({ updatedAt, name, articleNumbers }: Summary): string {
  return JSON.stringify([updatedAt, name, articleNumbers]);
}

function isCurrent(snapshot: ListSnapshot | undefined, summary: Summary, branchId: string): boolean {
  if (!snapshot?.list || snapshot.branchId !== branchId) return false;
  const hasAllProducts = snapshot.list.items.every((item) => item.product !== undefined);
  return hasAllProducts && getListVersion(snapshot.list) === getListVersion(summary);
}

/** Caches the lists, and the items of those that were edited most recently or on this device. */
export function useWatchListPrefetch(): void {
  const { queryClient, watchLists } = useUserServices();
  const branchId = useSelectedBranchId();
  const { data } = useQuery(watchLists.summariesQuery);

  const prefetchList = useCallback(
    async (summary: Summary, index: number) => {
      const snapshot = queryClient.getQueryData<ListSnapshot>(getListKey(summary.id));
      const newerEdits = selectEditsAfter(watchLists.queueStore.getState(), snapshot?.revision ?? 0);
      const isEditedOnDevice = newerEdits.some((edit) => edit.list.id === summary.id);
      if (isEditedOnDevice || (index < RECENT_LIST_COUNT && !isCurrent(snapshot, summary, branchId))) {
        await queryClient.prefetchQuery({ ...watchLists.getListQuery(summary.id, branchId), staleTime: 0 });
      }
    },
    [branchId, queryClient, watchLists],
  );

  useSequentialPrefetch(data?.summaries, prefetchList);
}
