import { getQuoteStatus } from '@/domain/quote-status';
import type { QuoteLineRow, QuoteRow } from '../../db/schema/quotes';
import { groupBy } from '../../group-by';
import type { LineWithQuote } from '../quotes/repository';
import type { CartLine, CartLineError } from './schemas';

export type CheckedQuoteLine = QuoteLineRow & { error: CartLineError | null };

/**
 * Checks the quote lines to which `cartLines` refer, and indexes them by id. A quote can be ordered only
 * while it is open, and only if the cart holds each of its lines once, with its article and quantity.
 */
export function checkQuoteLines(
  cartLines: CartLine[],
  quoteLines: LineWithQuote[],
  today: string,
): Map<string, CheckedQuoteLine> {
  const cartLinesByQuoteLineId = groupBy(cartLines, (cartLine) => cartLine.quoteLineId);
  const matchingLines = quoteLines.filter(({ line }) =>
    isOrderedAsQuoted(line, cartLinesByQuoteLineId.get(line.id)),
  );
  const matchingLinesByQuoteId = groupBy(matchingLines, ({ quote }) => quote.id);

  return new Map(
    quoteLines.map(({ line, quote }) => {
      const matchingLineCount = matchingLinesByQuoteId.get(quote.id)?.length ?? 0;
      return [line.id, { ...line, error: findQuoteError(quote, matchingLineCount, today) }];
    }),
  );
}

function isOrderedAsQuoted({ articleNumber, qty }: QuoteLineRow, cartLines: CartLine[] = []): boolean {
  return (
    cartLines.length === 1 &&
    cartLines.every((line) => line.articleNumber === articleNumber && line.qty === qty)
  );
}

function findQuoteError(quote: QuoteRow, matchingLineCount: number, today: string): CartLineError | null {
  const status = getQuoteStatus(quote, today);
  if (status === 'expired') return 'quoteExpired';
  if (status !== 'open') return 'quoteNotOpen';
  return matchingLineCount === quote.lineCount ? null : 'quoteIncomplete';
}
