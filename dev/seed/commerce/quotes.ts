import { type AxiosInstance, HttpStatusCode, isAxiosError } from 'axios';

import { TEST_LOGINS } from '../../test-logins';
import { getCalendarDate } from './dates';
import { MATERIAL_LISTS, type MaterialList } from './material-lists';
import { calculateQuotePriceCents } from './prices';
import type { SeedContext } from './seed-context';

type SeedQuote = {
  id: string;
  number: string;
  lastDayOffset: number;
  materials: MaterialList;
  status?: 'expired';
};

export const QUOTES = {
  open: { id: 'quote-2291', number: '70-2291', lastDayOffset: 14, materials: MATERIAL_LISTS.vanStock },
  expiringSoon: {
    id: 'quote-2284',
    number: '70-2284',
    lastDayOffset: 2,
    materials: MATERIAL_LISTS.officeLighting,
  },
  declined: {
    id: 'quote-2273',
    number: '70-2273',
    lastDayOffset: 1,
    materials: MATERIAL_LISTS.controlCabinet,
  },
  openPastDate: {
    id: 'quote-2260',
    number: '70-2260',
    lastDayOffset: -3,
    materials: MATERIAL_LISTS.distributionBoard,
  },
  accepted: { id: 'quote-2247', number: '70-2247', lastDayOffset: -5, materials: MATERIAL_LISTS.solarRoof },
  expired: {
    id: 'quote-2198',
    number: '70-2198',
    lastDayOffset: -45,
    materials: MATERIAL_LISTS.outdoorLighting,
    status: 'expired',
  },
} satisfies Record<string, SeedQuote>;

export function getQuoteLineId(quoteId: string, lineIndex: number): string {
  return `${quoteId}-line-${lineIndex + 1}`;
}

async function putQuote(erp: AxiosInstance, now: Date, quote: SeedQuote): Promise<void> {
  await erp.put(`/integration/quotes/${quote.id}`, {
    customerNumber: TEST_LOGINS.established.customerNumber,
    number: quote.number,
    validUntil: getCalendarDate(now, quote.lastDayOffset),
    status: quote.status,
    lines: quote.materials.map(({ article, qty }, lineIndex) => ({
      id: getQuoteLineId(quote.id, lineIndex),
      articleNumber: article.articleNumber,
      qty,
      unitPriceCents: calculateQuotePriceCents(article),
      priceUnit: article.priceUnit,
    })),
  });
}

/** `QUOTES.accepted` stays open here. It is accepted by an order of the history. */
export async function createQuotes({ erp, now, getBuyerClient }: SeedContext): Promise<void> {
  for (const quote of Object.values(QUOTES)) {
    await putQuote(erp, now, quote);
  }
  const buyer = await getBuyerClient();
  await buyer.post(`/quotes/${QUOTES.declined.id}/decline`);
}

/** Moves the validity of the open quotes relative to `now`, except for those that a user has closed since. */
export async function extendOpenQuotes(erp: AxiosInstance, now: Date): Promise<void> {
  for (const quote of [QUOTES.open, QUOTES.expiringSoon]) {
    try {
      await putQuote(erp, now, quote);
    } catch (error) {
      const isClosed = isAxiosError(error) && error.status === HttpStatusCode.Conflict;
      if (!isClosed) {
        throw error;
      }
    }
  }
}
