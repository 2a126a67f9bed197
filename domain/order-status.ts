export const ORDER_STATUSES = [
  'submitted',
  'confirmed',
  'partlyShipped',
  'shipped',
  'readyForPickup',
  'collected',
  'cancelled',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  submitted: ['confirmed', 'cancelled'],
  confirmed: ['partlyShipped', 'shipped', 'readyForPickup', 'cancelled'],
  partlyShipped: ['shipped', 'cancelled'],
  readyForPickup: ['collected', 'cancelled'],
  shipped: [],
  collected: [],
  cancelled: [],
};

export function isValidStatusTransition(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isFinalOrderStatus(status: OrderStatus): boolean {
  return NEXT_STATUSES[status].length === 0;
}
