import { isFinalOrderStatus, type OrderStatus } from '@/domain/order-status';

import type { Schemas } from '../api/api-types';

/** `changedAt` is null for a status that the order has yet to reach. */
export type StatusStep = { status: OrderStatus; changedAt: string | null };

function getExpectedNextStatus(status: OrderStatus, fulfilment: Schemas['Fulfilment']): OrderStatus {
  if (status === 'submitted') return 'confirmed';
  if (status === 'readyForPickup') return 'collected';
  return status === 'confirmed' && fulfilment === 'pickup' ? 'readyForPickup' : 'shipped';
}

/** Returns the order's past statuses, followed by those that it is expected to pass through. */
export function listStatusSteps(
  order: Pick<Schemas['Order'], 'status' | 'statusHistory' | 'fulfilment'>,
): StatusStep[] {
  const steps: StatusStep[] = [...order.statusHistory];
  let { status } = order;
  while (!isFinalOrderStatus(status)) {
    status = getExpectedNextStatus(status, order.fulfilment);
    steps.push({ status, changedAt: null });
  }
  return steps;
}
