import { describe, expect, it } from 'vitest';
import {
  BREAKER,
  CABLE,
  importProducts,
  QUOTE_ORDER,
  saveBranch,
  saveQuote,
  startSeededServer,
} from '../support/builders';
import type { Client } from '../support/test-server';

const BREAKER_LINE = { articleNumber: BREAKER.articleNumber, qty: 1 };

async function previewCart(client: Client, lines: object[], branchId?: string) {
  const response = await client.post('/cart/preview').send({ lines, branchId }).expect(200);
  return response.body;
}

describe('POST /cart/preview', () => {
  it('sums the rounded line totals', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...CABLE, articleNumber: 'conduit', listPrice: '32.05' }]);

    const cart = await previewCart(server.client, [
      { articleNumber: 'conduit', qty: 50 },
      { articleNumber: CABLE.articleNumber, qty: 150 },
    ]);

    expect(cart).toMatchObject({ lines: [{ totalCents: 1603 }, { totalCents: 1853 }], totalCents: 3456 });
  });

  it.each([
    { error: 'notFound', fields: { articleNumber: 'other' } },
    { error: 'discontinued', fields: { isDiscontinued: 'true' } },
    { error: 'noPrice', fields: { listPrice: '' } },
    { error: 'invalidQuantity', fields: { packSize: '12' } },
  ])('marks a line as $error and still prices the others', async ({ error, fields }) => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...BREAKER, articleNumber: 'fuse', ...fields }]);

    const cart = await previewCart(server.client, [{ articleNumber: 'fuse', qty: 10 }, BREAKER_LINE]);

    expect(cart).toMatchObject({ lines: [{ error, totalCents: null }, { error: null }], totalCents: 284 });
  });

  it('offers the successor of a discontinued article without substituting it', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { ...BREAKER, isDiscontinued: 'true', successorArticleNumber: CABLE.articleNumber },
    ]);

    const cart = await previewCart(server.client, [BREAKER_LINE]);

    expect(cart.lines).toMatchObject([{ product: { name: BREAKER.name }, successor: { name: CABLE.name } }]);
  });

  it.each([
    { branchId: undefined, expected: 'kassel' },
    { branchId: 'fulda', expected: 'fulda' },
  ])('reports the stock of $expected for branchId $branchId', async ({ branchId, expected }) => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'fulda');

    const cart = await previewCart(client, [BREAKER_LINE], branchId);

    expect(cart.lines).toMatchObject([{ stock: { branchId: expected } }]);
  });

  it('prices a quote line and an ordinary line of the same article separately', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp);

    const cart = await previewCart(client, [BREAKER_LINE, ...QUOTE_ORDER.lines]);

    expect(cart.lines).toMatchObject([
      { unitPriceCents: 284, quoteId: null },
      { unitPriceCents: 200, quoteId: 'quote-1' },
      { unitPriceCents: 10_000, quoteId: 'quote-1' },
    ]);
  });

  it('gives the current price beside the line of an expired quote', async () => {
    const { client, erp } = await startSeededServer();
    await saveQuote(erp, { validUntil: '2027-03-14' });

    const cart = await previewCart(client, QUOTE_ORDER.lines);

    expect(cart.lines[0]).toMatchObject({ error: 'quoteExpired', product: { netPriceCents: 284 } });
  });

  it('uses the price unit of the latest import', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...CABLE, listPrice: '650.50', priceUnit: '1000' }]);

    const cart = await previewCart(server.client, [{ articleNumber: CABLE.articleNumber, qty: 300 }]);

    expect(cart.totalCents).toBe(19_515);
  });
});
