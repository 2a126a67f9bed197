import type { AxiosInstance } from 'axios';

import type { Clock } from '@/domain/clock';
import { isFinalOrderStatus, isValidStatusTransition, type OrderStatus } from '@/domain/order-status';
import type { Order } from '@/server/src/modules/orders/schemas';

import { readOrderFeed } from './order-feed';

const POLL_INTERVAL_MS = 2000;

/** The age of an order, in seconds, at which it reaches each status. */
const STATUS_SCHEDULES: Record<Order['fulfilment'], { status: OrderStatus; ageSeconds: number }[]> = {
  delivery: [
    { status: 'confirmed', ageSeconds: 30 },
    { status: 'shipped', ageSeconds: 300 },
  ],
  pickup: [
    { status: 'confirmed', ageSeconds: 30 },
    { status: 'readyForPickup', ageSeconds: 120 },
    { status: 'collected', ageSeconds: 3600 },
  ],
};

/** Advances the orders after `startCursor` as the supplier's ERP would. Returns a function that stops it. */
export function startErpStandIn(erp: AxiosInstance, clock: Clock, startCursor: string): () => Promise<void> {
  const openOrders: Order[] = [];
  let cursor = startCursor;
  let lastPoll = Promise.resolve();

  async function advanceOrder(order: Order): Promise<Order> {
    const ageSeconds = (clock.now().getTime() - Date.parse(order.createdAt)) / 1000;
    const nextStep = STATUS_SCHEDULES[order.fulfilment].find(({ status }) =>
      isValidStatusTransition(order.status, status),
    );
    if (nextStep === undefined || ageSeconds < nextStep.ageSeconds) {
      return order;
    }
    await erp.put(`/integration/orders/${order.id}/status`, { status: nextStep.status });
    return { ...order, status: nextStep.status };
  }

  /** An order whose update is refused, because its status was set by hand, is not queued again. */
  async function processOrder(order: Order): Promise<void> {
    const advancedOrder = await advanceOrder(order);
    if (!isFinalOrderStatus(advancedOrder.status)) {
      openOrders.push(advancedOrder);
    }
  }

  async function pollOrders(): Promise<void> {
    const feed = await readOrderFeed(erp, cursor);
    cursor = feed.cursor;
    await Promise.all([...openOrders.splice(0), ...feed.orders].map(processOrder));
  }

  const timer = setInterval(() => {
    lastPoll = lastPoll
      .then(pollOrders)
      .catch((error: unknown) => console.error(`ERP stand-in: ${String(error)}`));
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return lastPoll;
  };
}
