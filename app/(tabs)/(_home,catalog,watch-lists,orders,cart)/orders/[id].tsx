import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OrderDetail } from '@/components/order/order-detail';

export default function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDetail id={id} />;
}
