import { calculateLineTotalCents } from '@/domain/money';
import { isValidQuantity } from '@/domain/quantity';
import type { Product } from '../products/schemas';
import type { CheckedQuoteLine } from './check-quote-lines';
import type { CartLine, CartLineError, CartPreviewLine } from './schemas';

type UnitPrice = Pick<CartPreviewLine, 'unitPriceCents' | 'priceUnit' | 'metalSurchargeCents'>;
type LinePrice = UnitPrice & Pick<CartPreviewLine, 'totalCents' | 'error'>;

export function priceLine(line: CartLine, product: Product | null, quoteLine?: CheckedQuoteLine): LinePrice {
  const { unitPriceCents, priceUnit, metalSurchargeCents } = getUnitPrice(product, quoteLine);
  const error = findLineError(line, product, quoteLine);
  const isOrderable = error === null && unitPriceCents !== null;
  const totalCents = isOrderable
    ? calculateLineTotalCents({ qty: line.qty, unitPriceCents, priceUnit })
    : null;
  return { unitPriceCents, priceUnit, metalSurchargeCents, totalCents, error };
}

function getUnitPrice(product: Product | null, quoteLine?: CheckedQuoteLine): UnitPrice {
  // A quote price is final, so it gets no surcharge.
  if (quoteLine)
    return {
      unitPriceCents: quoteLine.unitPriceCents,
      priceUnit: quoteLine.priceUnit,
      metalSurchargeCents: 0,
    };
  return {
    unitPriceCents: product?.netPriceCents ?? null,
    priceUnit: product?.priceUnit ?? 1,
    metalSurchargeCents: product?.metalSurchargeCents ?? 0,
  };
}

function findLineError(
  line: CartLine,
  product: Product | null,
  quoteLine?: CheckedQuoteLine,
): CartLineError | null {
  if (!product) return 'notFound';
  if (product.isDiscontinued) return 'discontinued';
  // Quote lines are exempt from the price and pack size checks.
  if (line.quoteLineId) return quoteLine ? quoteLine.error : 'quoteNotFound';
  if (product.netPriceCents === null) return 'noPrice';
  return isValidQuantity(line.qty, product.packSize) ? null : 'invalidQuantity';
}
