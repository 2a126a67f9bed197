import type { ReactNode } from 'react';

import { Row } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ActiveOrderCard } from '../order/active-order-card';
import { Carousel } from './carousel';
import { useBannerWidth } from './use-banner-width';

/** Orders that are ready for pickup come first, because they wait for the user. */
export function ActiveOrders({ orders }: { orders: Schemas['OrderSummary'][] }): ReactNode {
  const { t } = useI18n();
  const cardWidth = useBannerWidth();
  const readyOrders = orders.filter((order) => order.status === 'readyForPickup');
  const otherOrders = orders.filter((order) => order.status !== 'readyForPickup');
  const cards = [...readyOrders, ...otherOrders].map((order) => (
    <ActiveOrderCard key={order.id} order={order} />
  ));

  if (cards.length === 1) return <Row>{cards}</Row>;
  return (
    <Carousel label={t.common.tabs.orders} itemWidth={cardWidth}>
      {cards}
    </Carousel>
  );
}
