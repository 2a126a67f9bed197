import { isFinalOrderStatus, isValidStatusTransition, ORDER_STATUSES } from './order-status';

describe('isValidStatusTransition', () => {
  it.each([
    ['submitted', ['confirmed', 'cancelled']],
    ['confirmed', ['partlyShipped', 'shipped', 'readyForPickup', 'cancelled']],
    ['partlyShipped', ['shipped', 'cancelled']],
    ['readyForPickup', ['collected', 'cancelled']],
    ['shipped', []],
    ['collected', []],
    ['cancelled', []],
  ] as const)('lets %s change to %j only', (from, expected) => {
    expect(ORDER_STATUSES.filter((to) => isValidStatusTransition(from, to))).toEqual(expected);
  });
});

describe('isFinalOrderStatus', () => {
  it('holds for shipped, collected and cancelled', () => {
    expect(ORDER_STATUSES.filter(isFinalOrderStatus)).toEqual(['shipped', 'collected', 'cancelled']);
  });
});
