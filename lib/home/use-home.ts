import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { PERSIST_ALWAYS } from '../query/cache-policy';
import { useRefetchOnFocus } from '../query/use-refetch-on-focus';
import { useUserServices } from '../services/services-context';

/** The branch is not part of the key, so Home keeps its content when the branch changes offline. */
export function useHome(): UseQueryResult<Schemas['Home']> {
  const { api } = useUserServices();
  const branchId = useSelectedBranchId();
  const query = useQuery({
    queryKey: ['home'],
    queryFn: async ({ signal }) => ({
      ...(await api.get('/home', { query: { branchId }, signal })),
      branchId,
    }),
    ...PERSIST_ALWAYS,
  });
  const { data, refetch } = query;
  const fetchedBranchId = data?.branchId ?? branchId;

  useRefetchOnFocus('home');
  useEffect(() => {
    if (fetchedBranchId !== branchId) void refetch();
  }, [fetchedBranchId, branchId, refetch]);

  return query;
}
