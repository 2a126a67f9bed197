import { calculateTotalCents } from '@/domain/money';

import type { Schemas } from '../api/api-types';
import { getLineId } from '../cart/cart-actions';
import { toLineInput } from '../cart/cart-lines';
import type { CartLine } from '../cart/cart-store';

type OrderRequest = Schemas['OrderRequest'];

/** The fields that a request and the order created from it have in common. */
type OrderContent = Omit<OrderRequest, 'expectedTotalCents'>;

/** The part of a request that the checkout form supplies. */
export type OrderDetails = Required<Omit<OrderContent, 'lines'>>;

export function createOrderRequest(lines: CartLine[], details: OrderDetails): OrderRequest {
  return { ...details, lines: lines.map(toLineInput), expectedTotalCents: calculateTotalCents(lines) };
}

function serializeContent(content: OrderContent): string {
  const { fulfilment, branchId, addressId, reference, note, requestedDate } = content;
  const lines = content.lines.map((line) => [getLineId(line), line.qty]);
  return JSON.stringify([lines, fulfilment, branchId, addressId, reference, note, requestedDate]);
}

export function hasEqualContent(order: OrderContent, request: OrderContent): boolean {
  return serializeContent(order) === serializeContent(request);
}
