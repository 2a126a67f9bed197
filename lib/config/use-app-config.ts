import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS } from '../query/cache-policy';
import { useAppServices } from '../services/services-context';

export function useAppConfig(): UseQueryResult<Schemas['AppConfig']> {
  const { publicApi } = useAppServices();
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => publicApi.get('/config', { signal }),
    staleTime: Infinity,
    ...PERSIST_ALWAYS,
  });
}
