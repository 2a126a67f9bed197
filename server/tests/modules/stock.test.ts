import { describe, expect, it } from 'vitest';
import {
  BREAKER,
  CABLE,
  getBody,
  listInvalidFields,
  saveBranch,
  startSeededServer,
} from '../support/builders';
import { type Client, startTestServer } from '../support/test-server';

const { articleNumber } = BREAKER;
const BREAKER_STOCK = { articleNumber, deliveryQty: 900, branches: [{ branchId: 'kassel', qty: 12 }] };

function saveStock(erp: Client, items: object[]) {
  return erp.put('/integration/stock').send({ items });
}

describe('GET /stock', () => {
  it('returns the delivery and branch quantities with the time of the request', async () => {
    const { client, erp } = await startSeededServer();
    await saveStock(erp, [BREAKER_STOCK]);

    const { items } = await getBody(client, '/stock', { articles: articleNumber, branchId: 'kassel' });

    expect(items).toEqual([
      {
        articleNumber,
        deliveryQty: 900,
        branchId: 'kassel',
        branchQty: 12,
        leadTimeDays: null,
        fetchedAt: '2027-03-15T09:00:00.000Z',
      },
    ]);
  });

  it('covers every branch without a branchId', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'fulda', { name: 'Fulda' });
    await saveStock(erp, [BREAKER_STOCK]);

    const { items } = await getBody(client, '/stock', { articles: articleNumber });

    expect(items).toMatchObject([
      { branchId: 'fulda', branchQty: 0 },
      { branchId: 'kassel', branchQty: 12 },
    ]);
  });

  it('refuses more than 100 articles for every branch', async () => {
    const { client } = await startSeededServer();
    const articles = Array.from({ length: 101 }, () => BREAKER.articleNumber);

    const response = await client.get('/stock').query({ articles });

    expect(listInvalidFields(response)).toEqual(['articles']);
  });

  it('finds the quantity of a branch whose id has a dot and quotation marks', async () => {
    const { client, erp } = await startSeededServer();
    const branchId = '01."Süd"';
    await saveBranch(erp, encodeURIComponent(branchId));
    const item = { articleNumber: BREAKER.articleNumber, deliveryQty: 0, branches: [{ branchId, qty: 7 }] };
    await erp.put('/integration/stock').send({ items: [item] });

    const { items } = await getBody(client, '/stock', { articles: BREAKER.articleNumber, branchId });

    expect(items).toMatchObject([{ branchQty: 7 }]);
  });

  it('reports 0 for an article without stock data', async () => {
    const { client } = await startSeededServer();

    const { items } = await getBody(client, '/stock', { articles: articleNumber });

    expect(items).toMatchObject([{ deliveryQty: 0, branchQty: 0 }]);
  });

  it('omits an article that is not in the catalog', async () => {
    const { client } = await startSeededServer();

    const { items } = await getBody(client, '/stock', { articles: ['unknown', articleNumber] });

    expect(items).toMatchObject([{ articleNumber }]);
  });

  it('refuses an unknown branch instead of reporting 0', async () => {
    const { client } = await startSeededServer();

    const response = await client.get('/stock').query({ articles: articleNumber, branchId: 'unknown' });

    expect(listInvalidFields(response)).toEqual(['branchId']);
  });
});

describe('PUT /integration/stock', () => {
  it('replaces the stock of the listed articles only', async () => {
    const { client, erp } = await startSeededServer();
    await saveStock(erp, [BREAKER_STOCK, { ...BREAKER_STOCK, articleNumber: CABLE.articleNumber }]);

    await saveStock(erp, [{ articleNumber, deliveryQty: 5, branches: [] }]);

    const { items } = await getBody(client, '/stock', { articles: [articleNumber, CABLE.articleNumber] });
    expect(items).toMatchObject([
      { deliveryQty: 5, branchQty: 0 },
      { deliveryQty: 900, branchQty: 12 },
    ]);
  });

  it('refuses an unknown branch', async () => {
    const { erp } = await startTestServer();

    const response = await saveStock(erp, [BREAKER_STOCK]);

    expect(listInvalidFields(response)).toEqual(['items.branches.branchId']);
  });

  it.each([
    { quantityCount: 5000, expected: 204 },
    { quantityCount: 5001, expected: 422 },
  ])('answers $quantityCount quantities with $expected', async ({ quantityCount, expected }) => {
    const { erp } = await startTestServer();
    const items = Array.from({ length: quantityCount }, (_, index) => ({
      articleNumber: String(index),
      deliveryQty: 1,
      branches: [],
    }));

    const response = await saveStock(erp, items);

    expect(response.status).toBe(expected);
  });
});
