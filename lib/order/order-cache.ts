import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { PERSIST_DETAIL } from '../query/cache-policy';

/** Caches a new order and invalidates what it changes. An order can accept a quote. */
export function cacheSubmittedOrder(queryClient: QueryClient, order: Schemas['Order']): void {
  const queryKey = ['order', order.id] as const;
  queryClient.setQueryDefaults(queryKey, PERSIST_DETAIL);
  queryClient.setQueryData(queryKey, order);
  for (const rootKey of ['orders', 'quotes', 'home'] as const) {
    void queryClient.invalidateQueries({ queryKey: [rootKey] });
  }
}
