import type { Schemas } from '../api/api-types';

export type OrderableProduct = Schemas['Product'] & { netPriceCents: number };

export function isOrderable(product: Schemas['Product']): product is OrderableProduct {
  return product.netPriceCents !== null && !product.isDiscontinued;
}
