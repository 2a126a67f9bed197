import { useInfiniteQuery } from '@tanstack/react-query';

import { useDetailPrefetch } from '../query/use-detail-prefetch';
import { useUserServices } from '../services/services-context';
import { getOrderListOptions, getOrderOptions } from './order-queries';

export function useOrderPrefetch(): void {
  const { data: orders } = useInfiniteQuery(getOrderListOptions(useUserServices().api, ''));
  useDetailPrefetch(orders, getOrderOptions);
}
