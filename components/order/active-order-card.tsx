// SEAM: its owner replaces this file.
import type { Schemas } from '@/lib/api/api-types';
/** Home's card for an order that is under way. Opens the order. */
export function ActiveOrderCard(_props: { order: Schemas['OrderSummary'] }): null {
  return null;
}
