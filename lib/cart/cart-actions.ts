import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { normalizeQuantity } from '@/domain/quantity';

import type { Schemas } from '../api/api-types';
import type { OrderableProduct } from '../product/orderable-product';
import type { CartLine, CartState, CartStore } from './cart-store';

export type CartItem = { product: OrderableProduct; qty: number };

/** `capped`: a line reached the maximum quantity. `cartFull`: nothing was added. */
export type AddOutcome = 'added' | 'roundedUp' | 'capped' | 'cartFull';

export function getProductLineId(articleNumber: string): string {
  return `product:${articleNumber}`;
}

/** Returns the id of the cart line to which a line of a request or response refers. */
export function getLineId({ articleNumber, quoteLineId }: Omit<Schemas['CartLineInput'], 'qty'>): string {
  return quoteLineId ? `quote:${quoteLineId}` : getProductLineId(articleNumber);
}

function createProductLine(product: OrderableProduct, qty: number): CartLine {
  return {
    id: getProductLineId(product.articleNumber),
    articleNumber: product.articleNumber,
    name: product.name,
    imageUrl: product.imageUrls[0] ?? null,
    unit: product.unit,
    packSize: product.packSize,
    qty,
    unitPriceCents: product.netPriceCents,
    priceUnit: product.priceUnit,
    metalSurchargeCents: product.metalSurchargeCents,
  };
}

function createQuoteLine(quote: Schemas['Quote'], line: Schemas['QuoteLine']): CartLine {
  return {
    id: getLineId({ articleNumber: line.articleNumber, quoteLineId: line.id }),
    articleNumber: line.articleNumber,
    name: line.name,
    imageUrl: line.imageUrl,
    unit: line.unit,
    packSize: line.packSize,
    qty: line.qty,
    unitPriceCents: line.unitPriceCents,
    priceUnit: line.priceUnit,
    metalSurchargeCents: 0,
    quote: { id: quote.id, number: quote.number, lineId: line.id },
  };
}

/** Merges `items` into the cart in whole packs. `otherChanges` are stored in the same write. */
export function addCartItems(
  store: CartStore,
  items: CartItem[],
  otherChanges: Partial<CartState> = {},
): AddOutcome {
  const linesById = new Map(store.getState().lines.map((line) => [line.id, line]));
  let outcome: AddOutcome = 'added';

  for (const item of items) {
    const lineId = getProductLineId(item.product.articleNumber);
    const existingLine = linesById.get(lineId);
    const mergedQty = (existingLine?.qty ?? 0) + item.qty;
    const { qty, adjustment } = normalizeQuantity(mergedQty, item.product.packSize);
    if (adjustment !== null && outcome !== 'capped') outcome = adjustment;
    linesById.set(lineId, {
      ...createProductLine(item.product, qty),
      previewError: existingLine?.previewError,
    });
  }

  if (linesById.size > MAX_ORDER_LINE_COUNT) return 'cartFull';
  store.setState({ ...otherChanges, lines: [...linesById.values()] });
  return outcome;
}

/** Puts the quote's lines into the cart, replacing those of an earlier acceptance. */
export function addCartQuote(store: CartStore, quote: Schemas['Quote']): AddOutcome {
  const otherLines = store.getState().lines.filter((line) => line.quote?.id !== quote.id);
  const lines = [...otherLines, ...quote.lines.map((line) => createQuoteLine(quote, line))];
  if (lines.length > MAX_ORDER_LINE_COUNT) return 'cartFull';
  store.setState({ lines });
  return 'added';
}

export function setCartLineQuantity(store: CartStore, lineId: string, qty: number): void {
  store.setState(({ lines }) => ({
    lines: lines.map((line) => (line.id === lineId ? { ...line, qty } : line)),
  }));
}

/** Removes the line, and with a quote line the rest of its quote. Returns the removed lines. */
export function removeCartLine(store: CartStore, lineId: string): CartLine[] {
  const { lines } = store.getState();
  const quoteId = lines.find((line) => line.id === lineId)?.quote?.id;
  const isRemoved = (line: CartLine): boolean =>
    quoteId === undefined ? line.id === lineId : line.quote?.id === quoteId;

  store.setState({ lines: lines.filter((line) => !isRemoved(line)) });
  return lines.filter(isRemoved);
}

/** Undoes a removal at `index`. A line that was added again in the meantime stays as it is. */
export function restoreCartLines(store: CartStore, removedLines: CartLine[], index: number): AddOutcome {
  const { lines } = store.getState();
  const lineIds = new Set(lines.map((line) => line.id));
  const missingLines = removedLines.filter((line) => !lineIds.has(line.id));
  if (lines.length + missingLines.length > MAX_ORDER_LINE_COUNT) return 'cartFull';
  store.setState({ lines: [...lines.slice(0, index), ...missingLines, ...lines.slice(index)] });
  return 'added';
}

export function clearCart(store: CartStore): void {
  store.setState({ lines: [] });
}
