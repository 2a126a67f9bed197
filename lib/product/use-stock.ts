import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

/** Fetches an article's stock at every branch, each time a component that calls it mounts. */
export function useStock(articleNumber: string): UseQueryResult<Schemas['StockInfo'][]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['stock', articleNumber],
    queryFn: async ({ signal }) =>
      (await api.get('/stock', { query: { articles: [articleNumber] }, signal })).items,
    staleTime: 0,
    ...PERSIST_RECENT,
  });
}

/** Returns undefined while the stock is unknown. */
export function useSelectedBranchStock(articleNumber: string): Schemas['StockInfo'] | undefined {
  const branchId = useSelectedBranchId();
  return useStock(articleNumber).data?.find((stock) => stock.branchId === branchId);
}
