import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

export type StockQuery = UseQueryResult<Schemas['StockInfo'][]>;

/** Fetches an article's stock at every branch, each time a component that calls it mounts. */
export function useStock(articleNumber: string): StockQuery {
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

/** Returns the stock of all branches, unless a list row holds a more recent figure for one. */
export function selectNewestStock(
  branchStocks: Schemas['StockInfo'][] = [],
  rowStock?: Schemas['StockInfo'],
): Schemas['StockInfo'][] {
  const fetchedAt = branchStocks[0]?.fetchedAt ?? '';
  return rowStock && rowStock.fetchedAt > fetchedAt ? [rowStock] : branchStocks;
}
