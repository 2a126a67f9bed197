import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/api-client';
import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS, PERSIST_DETAIL } from '../query/cache-policy';

export function getQuoteListOptions(api: ApiClient): UseQueryOptions<Schemas['QuoteSummary'][]> {
  return {
    queryKey: ['quotes'],
    queryFn: async ({ signal }) => (await api.get('/quotes', { signal })).items,
    ...PERSIST_ALWAYS,
  };
}

export function getQuoteOptions(api: ApiClient, id: string): UseQueryOptions<Schemas['Quote']> {
  return {
    queryKey: ['quote', id],
    queryFn: ({ signal }) => api.get('/quotes/{id}', { path: { id }, signal }),
    ...PERSIST_DETAIL,
  };
}
