import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';
import type { Category } from './category-tree';

const CATEGORIES_STALE_TIME_MS = 15 * 60_000;

/** Loads the whole tree, so that opening a level needs no request. */
export function useCategories(): UseQueryResult<Category[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['categories'],
    queryFn: async ({ signal }) => (await api.get('/categories', { signal })).items,
    staleTime: CATEGORIES_STALE_TIME_MS,
    ...PERSIST_RECENT,
  });
}
