import { describe, expect, it } from 'vitest';
import {
  BREAKER,
  CABLE,
  getBody,
  listInvalidFields,
  QUOTE,
  saveQuote,
  startSeededServer,
} from '../support/builders';

const DECLINE_URL = '/quotes/quote-1/decline';

describe('GET /quotes', () => {
  it('shows an open quote as expired after its validUntil date', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp, { validUntil: '2027-03-14' });

    const { items } = await getBody(client, '/quotes');

    expect(items).toEqual([
      {
        id: 'quote-1',
        number: 'Q-1',
        validUntil: '2027-03-14',
        status: 'expired',
        totalCents: 3200,
        lineCount: 2,
      },
    ]);
  });
});

describe('GET /quotes/{id}', () => {
  it('returns the lines with their product data and totals', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    const { lines } = await getBody(client, '/quotes/quote-1');

    expect(lines).toMatchObject([
      { id: 'line-1', name: BREAKER.name, imageUrl: '/media/breaker.png', totalCents: 2000 },
      { id: 'line-2', name: CABLE.name, unit: 'm', packSize: 50, priceUnit: 1000, totalCents: 1200 },
    ]);
  });
});

describe('POST /quotes/{id}/decline', () => {
  it.each(['open', 'declined'])('leaves a quote that was %s declined', async (status) => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp, { status });

    await client.post(DECLINE_URL).expect(200);

    expect(await getBody(client, '/quotes/quote-1')).toMatchObject({ status: 'declined' });
  });

  it.each([
    { quote: { status: 'accepted' }, code: 'QUOTE_NOT_OPEN' },
    { quote: { validUntil: '2027-03-14' }, code: 'QUOTE_EXPIRED' },
  ])('answers $code for $quote', async ({ quote, code }) => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp, quote);

    const response = await client.post(DECLINE_URL);

    expect(response).toMatchObject({ status: 409, body: { code } });
  });
});

describe('PUT /integration/quotes/{id}', () => {
  it('replaces the lines of an open quote', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    await saveQuote(erp, { lines: QUOTE.lines.slice(1) });

    expect(await getBody(client, '/quotes/quote-1')).toMatchObject({
      totalCents: 1200,
      lines: [{ id: 'line-2' }],
    });
  });

  it.each(['accepted', 'declined'])('never reopens a quote that is %s', async (status) => {
    const { erp } = await startSeededServer();
    await saveQuote(erp, { status });

    const response = await saveQuote(erp, { status: 'open' });

    expect(response).toMatchObject({ status: 409, body: { code: 'QUOTE_NOT_OPEN' } });
  });

  it('can be repeated after it closed the quote', async () => {
    const { erp } = await startSeededServer();
    await saveQuote(erp, { status: 'declined' });

    const response = await saveQuote(erp, { status: 'declined' });

    expect(response.status).toBe(204);
  });

  it("refuses another quote's line id", async () => {
    const { erp } = await startSeededServer();
    await saveQuote(erp);

    const response = await erp.put('/integration/quotes/quote-2').send(QUOTE);

    expect(listInvalidFields(response)).toEqual(['lines.0.id']);
  });

  it('refuses an article that is not in the catalog', async () => {
    const { erp } = await startSeededServer();

    const response = await saveQuote(erp, { lines: [{ ...QUOTE.lines[0], articleNumber: 'unknown' }] });

    expect(listInvalidFields(response)).toEqual(['lines.0.articleNumber']);
  });
});

describe('GET /integration/quotes', () => {
  it('delivers a quote again after it was declined', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);
    const { nextCursor } = await getBody(erp, '/integration/quotes');
    await client.post(DECLINE_URL);

    const { items } = await getBody(erp, '/integration/quotes', { cursor: nextCursor });

    expect(items).toMatchObject([{ id: 'quote-1', customerNumber: '0815', status: 'declined' }]);
  });
});
