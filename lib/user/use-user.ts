import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';

export const USER_QUERY_KEY = ['user'] as const;

export function useUser(): Schemas['User'] {
  const { api, userAtSignIn } = useUserServices();
  const { data } = useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    staleTime: Infinity,
    ...PERSIST_ALWAYS,
  });
  return data ?? userAtSignIn;
}
