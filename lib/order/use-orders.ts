import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../api/api-types';
import { useRefetchOnFocus } from '../query/use-refetch-on-focus';
import { useUserServices } from '../services/services-context';
import { getOrderListOptions, getOrderOptions } from './order-queries';

export type OrdersQuery = UseInfiniteQueryResult<Schemas['OrderSummary'][]>;

export function useOrders(searchText: string): OrdersQuery {
  const { api } = useUserServices();
  useRefetchOnFocus('orders');
  return useInfiniteQuery({ ...getOrderListOptions(api, searchText), placeholderData: keepPreviousData });
}

export function useOrder(id: string): UseQueryResult<Schemas['Order']> {
  useRefetchOnFocus('order');
  return useQuery(getOrderOptions(useUserServices().api, id));
}
