import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSelectedBranchId } from '../branch/use-branches';
import { useUserServices } from '../services/services-context';
import {
  applyEditsToList,
  applyEditsToSummaries,
  type WatchList,
  type WatchListSummary,
} from './apply-edits';
import { selectEditsAfter, type EditQueue } from './edit-queue';

/** A query result whose `data` includes the user's queued edits. */
export type OptimisticQuery<Data> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

export function useEditQueue<Selection>(selectState: (queue: EditQueue) => Selection): Selection {
  return useStore(useUserServices().watchLists.queueStore, useShallow(selectState));
}

export function useWatchLists(): OptimisticQuery<WatchListSummary[]> {
  const { summariesQuery } = useUserServices().watchLists;
  const { data: snapshot, dataUpdatedAt, error, isFetching, refetch } = useQuery(summariesQuery);
  const edits = useEditQueue((queue) => selectEditsAfter(queue, snapshot?.revision ?? 0));

  const data = useMemo(() => {
    const summaries = applyEditsToSummaries(snapshot?.summaries ?? [], edits);
    return snapshot || summaries.length > 0 ? summaries : undefined;
  }, [snapshot, edits]);

  return { data, dataUpdatedAt, error, isFetching, refetch };
}

/** `data` is null if the list has been deleted. */
export function useWatchList(listId: string): OptimisticQuery<WatchList | null> {
  const { getListQuery } = useUserServices().watchLists;
  const branchId = useSelectedBranchId();
  const isCreationPending = useEditQueue((queue) =>
    queue.pendingEdits.some((edit) => edit.type === 'createList' && edit.list.id === listId),
  );
  const query = useQuery({ ...getListQuery(listId, branchId), enabled: !isCreationPending });
  const { data: snapshot, dataUpdatedAt, error, isFetching, refetch } = query;
  const edits = useEditQueue((queue) => selectEditsAfter(queue, snapshot?.revision ?? 0));
  const data = useMemo(() => applyEditsToList(listId, snapshot?.list, edits), [listId, snapshot, edits]);

  const stockBranchId = snapshot?.branchId ?? branchId;
  useEffect(() => {
    if (stockBranchId !== branchId) void refetch({ cancelRefetch: false });
  }, [stockBranchId, branchId, refetch]);

  return { data, dataUpdatedAt, error, isFetching, refetch };
}
