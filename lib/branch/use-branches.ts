import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';
import { useUser } from '../user/use-user';

const BRANCHES_STALE_TIME_MS = 60 * 60_000;

export function useBranches(): UseQueryResult<Schemas['Branch'][]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['branches'],
    queryFn: async ({ signal }) => (await api.get('/branches', { signal })).items,
    staleTime: BRANCHES_STALE_TIME_MS,
    ...PERSIST_ALWAYS,
  });
}

/** Known without a request, so a query that depends on it never waits for another. */
export function useSelectedBranchId(): string {
  const selectedBranchId = useStore(useUserServices().branchStore, (state) => state.selectedBranchId);
  const { defaultBranchId } = useUser();
  return selectedBranchId ?? defaultBranchId;
}

/** Returns undefined until the branches have loaded. */
export function useBranch(branchId: string | undefined): Schemas['Branch'] | undefined {
  return useBranches().data?.find((branch) => branch.id === branchId);
}

export function useSelectedBranch(): Schemas['Branch'] | undefined {
  return useBranch(useSelectedBranchId());
}
