import { MAX_QUANTITY } from '@/domain/quantity';
import { ApiError, type ConflictingLine, type ErrorCode, ValidationError } from '../../http/errors';
import type { CartLine, CartLineError, CartPreview, CartPreviewLine } from '../cart/schemas';
import type { OrderLine } from './schemas';

const REFUSALS: Record<CartLineError, { code: ErrorCode; field: keyof CartLine; reason: string }> = {
  notFound: { code: 'PRODUCT_NOT_ORDERABLE', field: 'articleNumber', reason: 'is not in the catalog' },
  discontinued: { code: 'PRODUCT_NOT_ORDERABLE', field: 'articleNumber', reason: 'is discontinued' },
  noPrice: { code: 'PRODUCT_NOT_ORDERABLE', field: 'articleNumber', reason: 'has no price' },
  invalidQuantity: {
    code: 'VALIDATION_FAILED',
    field: 'qty',
    reason: `is not a positive multiple of packSize up to ${MAX_QUANTITY}`,
  },
  quoteNotFound: { code: 'NOT_FOUND', field: 'quoteLineId', reason: 'is not a line of any quote' },
  quoteExpired: { code: 'QUOTE_EXPIRED', field: 'quoteLineId', reason: 'belongs to an expired quote' },
  quoteNotOpen: { code: 'QUOTE_NOT_OPEN', field: 'quoteLineId', reason: 'belongs to a closed quote' },
  quoteIncomplete: {
    code: 'VALIDATION_FAILED',
    field: 'quoteLineId',
    reason: 'requires each line of its quote once, with the quoted article and qty',
  },
};

/** Returns the snapshots of the cart's lines, or throws the reason why the cart cannot be ordered. */
export function toOrderLines(cart: CartPreview, expectedTotalCents: number): OrderLine[] {
  const orderLines = cart.lines.map((line, index): OrderLine => {
    const {
      articleNumber,
      qty,
      quoteLineId,
      product,
      unitPriceCents,
      priceUnit,
      metalSurchargeCents,
      totalCents,
    } = line;
    if (!product || unitPriceCents === null || totalCents === null)
      throw createLineRefusal(cart, line, index);

    const { name, unit, imageUrls } = product;
    const imageUrl = imageUrls[0] ?? null;
    return {
      articleNumber,
      name,
      unit,
      imageUrl,
      qty,
      unitPriceCents,
      priceUnit,
      metalSurchargeCents,
      totalCents,
      quoteLineId,
    };
  });

  if (cart.totalCents !== expectedTotalCents) {
    throw new ApiError(
      'PRICE_CHANGED',
      `Total differs: totalCents=${cart.totalCents}, expectedTotalCents=${expectedTotalCents}`,
      {
        totalCents: cart.totalCents,
        lines: cart.lines.map(toConflictingLine),
      },
    );
  }
  return orderLines;
}

function createLineRefusal(cart: CartPreview, line: CartPreviewLine, index: number): ApiError {
  const refusal = REFUSALS[line.error ?? 'noPrice'];
  const field = `lines.${index}.${refusal.field}`;
  const message = `${line[refusal.field]} ${refusal.reason}`;
  if (refusal.code === 'VALIDATION_FAILED') return new ValidationError({ field, message });

  const refusedLines = cart.lines.map(toConflictingLine).filter(({ totalCents }) => totalCents === null);
  return new ApiError(refusal.code, `${field}: ${message}`, { lines: refusedLines });
}

function toConflictingLine(
  { articleNumber, unitPriceCents, priceUnit, totalCents }: CartPreviewLine,
  index: number,
): ConflictingLine {
  return { index, articleNumber, unitPriceCents, priceUnit, totalCents };
}
