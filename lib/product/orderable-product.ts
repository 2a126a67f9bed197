import type { PricedQuantity } from '@/domain/money';

import type { Schemas } from '../api/api-types';

/** The fields of a product that the cart needs. */
type CartProduct = Pick<
  Schemas['Product'],
  | 'articleNumber'
  | 'name'
  | 'imageUrls'
  | 'unit'
  | 'packSize'
  | 'netPriceCents'
  | 'priceUnit'
  | 'metalSurchargeCents'
  | 'isDiscontinued'
  | 'successorArticleNumber'
>;

export type OrderableProduct<Product = CartProduct> = Product & { netPriceCents: number };

/** An item of a watch list or a past order that the user wants in the cart. */
export type RequestedItem = {
  articleNumber: string;
  name: string;
  qty: number;
  /** The article as it is now, or null if the catalog does not have it. */
  product: CartProduct | null;
};

export function isOrderable<Product extends CartProduct>(
  product: Product,
): product is OrderableProduct<Product> {
  return product.netPriceCents !== null && !product.isDiscontinued;
}

export function toPricedQuantity(
  { netPriceCents, priceUnit }: OrderableProduct,
  qty: number,
): PricedQuantity {
  return { qty, unitPriceCents: netPriceCents, priceUnit };
}
