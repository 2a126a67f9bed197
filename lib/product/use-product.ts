import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

export function useProduct(articleNumber: string): UseQueryResult<Schemas['ProductDetail']> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: ['product', articleNumber],
    queryFn: ({ signal }) => api.get('/products/{articleNumber}', { path: { articleNumber }, signal }),
    ...PERSIST_RECENT,
  });
}
