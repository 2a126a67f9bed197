import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

export function useOffer(id: string): UseQueryResult<Schemas['OfferDetail']> {
  const { api } = useUserServices();
  const branchId = useSelectedBranchId();
  return useQuery({
    queryKey: ['offer', id, branchId],
    queryFn: ({ signal }) => api.get('/offers/{id}', { path: { id }, query: { branchId }, signal }),
    placeholderData: keepPreviousData,
    ...PERSIST_RECENT,
  });
}
