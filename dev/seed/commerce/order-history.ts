import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subBusinessDays } from 'date-fns/subBusinessDays';

import type { OrderStatus } from '@/domain/order-status';
import type { CartPreview } from '@/server/src/modules/cart/schemas';
import type { Order } from '@/server/src/modules/orders/schemas';

import { getRandomInteger } from '../random';
import { DEFAULT_BRANCH_ID } from './branches';
import { getCalendarDate } from './dates';
import { listPastOrders, type PastOrder } from './past-orders';
import { getQuoteLineId } from './quotes';
import type { SeedContext } from './seed-context';

const WORKING_DAY_START = 'T06:00:00Z';
const WORKING_DAY_MINUTES = 420;

/** For each status, the status before it and the minutes from submission until it is reached. */
const STATUS_STEPS: Partial<Record<OrderStatus, { previousStatus: OrderStatus; ageMinutes: number }>> = {
  confirmed: { previousStatus: 'submitted', ageMinutes: 2 },
  cancelled: { previousStatus: 'confirmed', ageMinutes: 35 },
  readyForPickup: { previousStatus: 'confirmed', ageMinutes: 48 },
  collected: { previousStatus: 'readyForPickup', ageMinutes: 115 },
  partlyShipped: { previousStatus: 'confirmed', ageMinutes: 205 },
  shipped: { previousStatus: 'confirmed', ageMinutes: 230 },
};

function getSubmissionTime(order: PastOrder, now: Date): Date {
  const date = getCalendarDate(subBusinessDays(now, order.workingDaysAgo));
  const minute = getRandomInteger(`minute:${order.reference}`, 0, WORKING_DAY_MINUTES);
  return min([addMinutes(date + WORKING_DAY_START, minute), now]);
}

async function submitOrder({ getBuyerClient }: SeedContext, order: PastOrder): Promise<Order> {
  const { reference, note, addressId, quoteId } = order;
  const lines = order.materials.map(({ article, qty }, lineIndex) => ({
    articleNumber: article.articleNumber,
    qty,
    quoteLineId: quoteId && getQuoteLineId(quoteId, lineIndex),
  }));
  const destination =
    addressId === undefined
      ? { fulfilment: 'pickup', branchId: DEFAULT_BRANCH_ID }
      : { fulfilment: 'delivery', addressId };

  const buyer = await getBuyerClient();
  const { data: preview } = await buyer.post<CartPreview>('/cart/preview', { lines });
  const response = await buyer.post<Order>(
    '/orders',
    { lines, ...destination, reference, note, expectedTotalCents: preview.totalCents },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  return response.data;
}

async function advanceOrder(context: SeedContext, order: Order, status: OrderStatus): Promise<void> {
  const step = STATUS_STEPS[status];
  if (step === undefined) {
    return;
  }
  await advanceOrder(context, order, step.previousStatus);
  context.setTime(addMinutes(order.createdAt, step.ageMinutes));
  await context.erp.put(`/integration/orders/${order.id}/status`, { status });
}

export async function createOrderHistory(context: SeedContext): Promise<void> {
  for (const pastOrder of listPastOrders()) {
    context.setTime(getSubmissionTime(pastOrder, context.now));
    const order = await submitOrder(context, pastOrder);
    await advanceOrder(context, order, pastOrder.status);
  }
  context.setTime(context.now);
}
