import { describe, expect, it } from 'vitest';
import {
  BREAKER,
  createOrder,
  createSession,
  getBody,
  importProducts,
  listInvalidFields,
  QUOTE,
  QUOTE_ORDER,
  saveQuote,
  startSeededServer,
  submitOrder,
} from '../support/builders';

const [BREAKER_LINE, CABLE_LINE] = QUOTE_ORDER.lines;

describe('ordering a quote', () => {
  it('uses the quoted prices and quantities, regardless of the pack size', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    const order = await createOrder(client, QUOTE_ORDER);

    expect(order.lines).toMatchObject([
      { quoteLineId: 'line-1', qty: 10, totalCents: 2000 },
      { quoteLineId: 'line-2', qty: 120, totalCents: 1200 },
    ]);
  });

  it('works for a product without a price', async () => {
    const server = await startSeededServer();
    await saveQuote(server.erp);
    await importProducts(server, [{ ...BREAKER, listPrice: '' }]);

    const response = await submitOrder(server.client, QUOTE_ORDER);

    expect(response.status).toBe(201);
  });

  it('sets the quote to accepted', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    await createOrder(client, QUOTE_ORDER);

    expect(await getBody(client, '/quotes/quote-1')).toMatchObject({ status: 'accepted' });
  });

  it('leaves the quote open if the order is refused', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    await submitOrder(client, { ...QUOTE_ORDER, expectedTotalCents: 1 }).expect(409);

    expect(await getBody(client, '/quotes/quote-1')).toMatchObject({ status: 'open' });
  });

  it('is possible only once', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);
    await createOrder(client, QUOTE_ORDER);

    const response = await submitOrder(client, QUOTE_ORDER);

    expect(response).toMatchObject({ status: 409, body: { code: 'QUOTE_NOT_OPEN' } });
  });

  it.each([
    { time: '2027-03-31T21:30:00Z', expected: { status: 201 } },
    { time: '2027-03-31T22:30:00Z', expected: { status: 409, body: { code: 'QUOTE_EXPIRED' } } },
  ])('valid until 31 March in Berlin answers $expected.status at $time', async ({ time, expected }) => {
    const { guest, erp, clock, createClient } = await startSeededServer();
    await saveQuote(erp);
    clock.setTime(time);
    const { accessToken } = await createSession(guest);

    const response = await submitOrder(createClient(accessToken), QUOTE_ORDER);

    expect(response).toMatchObject(expected);
  });

  it.each([
    ['a missing line', [BREAKER_LINE]],
    ['a repeated line', [BREAKER_LINE, BREAKER_LINE, CABLE_LINE]],
    ['another quantity', [BREAKER_LINE, { ...CABLE_LINE, qty: 5000 }]],
    ['another article', [BREAKER_LINE, { ...CABLE_LINE, articleNumber: BREAKER.articleNumber }]],
  ])('is refused with %s', async (_description, lines) => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    const response = await submitOrder(client, { lines });

    expect(listInvalidFields(response)).toEqual(['lines.0.quoteLineId']);
  });

  it('reports a price that the ERP revised in the meantime', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);
    await saveQuote(erp, {
      lines: QUOTE.lines.map((line) => ({ ...line, unitPriceCents: line.unitPriceCents * 2 })),
    });

    const response = await submitOrder(client, QUOTE_ORDER);

    expect(response.body).toMatchObject({ code: 'PRICE_CHANGED', details: { totalCents: 6400 } });
  });
});
