import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/api-client';
import type { Schemas } from '../api/api-types';
import { PERSIST_ALWAYS, PERSIST_DETAIL } from '../query/cache-policy';

type OrderListOptions = UseInfiniteQueryOptions<
  Schemas['OrderPage'],
  Error,
  Schemas['OrderSummary'][],
  QueryKey,
  string | undefined
>;

function flattenPages({ pages }: InfiniteData<Schemas['OrderPage']>): Schemas['OrderSummary'][] {
  return pages.flatMap((page) => page.items);
}

/** An empty `searchText` lists the whole history. */
export function getOrderListOptions(api: ApiClient, searchText: string): OrderListOptions {
  return {
    queryKey: ['orders', searchText],
    queryFn: ({ pageParam, signal }) =>
      api.get('/orders', { query: { q: searchText || undefined, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    ...(searchText === '' && PERSIST_ALWAYS),
  };
}

export function getOrderOptions(api: ApiClient, id: string): UseQueryOptions<Schemas['Order']> {
  return {
    queryKey: ['order', id],
    queryFn: ({ signal }) => api.get('/orders/{id}', { path: { id }, signal }),
    ...PERSIST_DETAIL,
  };
}
