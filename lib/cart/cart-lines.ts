import { isValidQuantity } from '@/domain/quantity';

import type { Schemas } from '../api/api-types';
import { getLineId } from './cart-actions';
import type { CartLine, UnitPrice } from './cart-store';

export type RepricedLine = CartLine & { previousPrice: UnitPrice };

export function toLineInput({ articleNumber, qty, quote }: CartLine): Schemas['CartLineInput'] {
  return { articleNumber, qty, quoteLineId: quote?.lineId };
}

/** Returns the reason why `line` cannot be ordered, or null if it can. */
export function getLineError(line: CartLine): Schemas['CartLineError'] | null {
  if (line.previewError) return line.previewError;
  return line.quote || isValidQuantity(line.qty, line.packSize) ? null : 'invalidQuantity';
}

export function listOrderableLines(lines: CartLine[]): CartLine[] {
  return lines.filter((line) => getLineError(line) === null);
}

export function listLinesWithError(lines: CartLine[]): CartLine[] {
  return lines.filter((line) => getLineError(line) !== null);
}

export function listRepricedLines(lines: CartLine[]): RepricedLine[] {
  return lines.filter((line): line is RepricedLine => line.previousPrice !== undefined);
}

/** Keeps whatever the user added to `lines` after the order was sent. */
export function subtractOrderedLines(
  lines: CartLine[],
  orderedLines: Schemas['CartLineInput'][],
): CartLine[] {
  const orderedQtyById = new Map(orderedLines.map((line) => [getLineId(line), line.qty]));
  return lines
    .map((line) => ({ ...line, qty: line.qty - (orderedQtyById.get(line.id) ?? 0) }))
    .filter((line) => line.qty > 0);
}
