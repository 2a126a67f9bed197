import type { Schemas } from '../api/api-types';

/** A request for which no order is known to exist. Every further attempt reuses its key. */
export type OrderAttempt = {
  /**
   * `unknown`: the request got no conclusive response. `notReceived`: a lookup by key found no
   * order. `retryable`: the server refused the request, or the user acknowledged `notReceived`.
   */
  status: 'sending' | 'unknown' | 'notReceived' | 'retryable';
  idempotencyKey: string;
  request: Schemas['OrderRequest'];
};

/** An order about which the user has not been told yet. */
type PlacedOrder = {
  /** `placedEarlier`: an earlier request with the same key arrived late and created the order. */
  status: 'placed' | 'placedEarlier';
  orderId: string;
  orderNumber: string;
};

export type OrderSubmission = { status: 'idle' } | OrderAttempt | PlacedOrder;

export function isOrderAttempt(submission: OrderSubmission): submission is OrderAttempt {
  return 'idempotencyKey' in submission;
}

export function canSubmitOrder({ status }: OrderSubmission): boolean {
  return status === 'idle' || status === 'retryable';
}

/** True while the outcome is unknown, or is unexpected and the user has not acknowledged it. */
export function isOrderPending(status: OrderSubmission['status']): boolean {
  return status === 'unknown' || status === 'notReceived' || status === 'placedEarlier';
}
