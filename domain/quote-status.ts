export const QUOTE_STATUSES = ['open', 'accepted', 'declined', 'expired'] as const;

export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/** Returns the status on `today`. Both dates are `YYYY-MM-DD`, and `validUntil` is inclusive. */
export function getQuoteStatus(
  quote: { status: QuoteStatus; validUntil: string },
  today: string,
): QuoteStatus {
  return quote.status === 'open' && today > quote.validUntil ? 'expired' : quote.status;
}
