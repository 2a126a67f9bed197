import { describe, expect, it } from 'vitest';
import {
  ADDRESS,
  BREAKER,
  CABLE,
  createCustomerClient,
  createOrder,
  getBody,
  importProducts,
  listInvalidFields,
  startSeededServer,
  submitOrder,
} from '../support/builders';

const BREAKER_LINE = { articleNumber: BREAKER.articleNumber, qty: 1 };

describe('POST /orders', () => {
  it('creates a pickup order, also without stock at the branch', async () => {
    const { client } = await startSeededServer();

    const order = await createOrder(client, {
      lines: [{ articleNumber: CABLE.articleNumber, qty: 150 }],
      reference: 'K-1042',
      note: 'Gate 2',
      requestedDate: '2027-03-15',
      expectedTotalCents: 1853,
    });

    expect(order).toEqual({
      id: expect.any(String),
      number: 'SO-100001',
      createdAt: '2027-03-15T09:00:00.000Z',
      customerNumber: '0815',
      username: 'anna',
      status: 'submitted',
      statusHistory: [{ status: 'submitted', changedAt: '2027-03-15T09:00:00.000Z' }],
      reference: 'K-1042',
      note: 'Gate 2',
      requestedDate: '2027-03-15',
      fulfilment: 'pickup',
      branchId: 'kassel',
      branchName: 'Kassel',
      branch: expect.objectContaining({ openingHours: '07:00–17:00' }),
      addressId: null,
      address: null,
      totalCents: 1853,
      lineCount: 1,
      imageUrls: [],
      lines: [
        {
          articleNumber: '10000002',
          name: 'Cable NYM-J 3x1.5',
          unit: 'm',
          imageUrl: null,
          qty: 150,
          unitPriceCents: 1235,
          priceUnit: 100,
          metalSurchargeCents: 0,
          totalCents: 1853,
          quoteLineId: null,
        },
      ],
    });
  });

  it('creates a delivery order', async () => {
    const { client } = await startSeededServer();

    const order = await createOrder(client, { fulfilment: 'delivery', addressId: ADDRESS.id });

    expect(order).toMatchObject({ fulfilment: 'delivery', address: ADDRESS, branchId: null });
  });

  it('accepts 2,000 lines', async () => {
    const { client } = await startSeededServer();

    const order = await createOrder(client, {
      lines: Array.from({ length: 2000 }, () => BREAKER_LINE),
      expectedTotalCents: 568_000,
    });

    expect(order.lines).toHaveLength(2000);
  });

  it.each([
    ['no line', 'lines', { lines: [] }],
    ['2,001 lines', 'lines', { lines: Array.from({ length: 2001 }, () => BREAKER_LINE) }],
    [
      'a part of a pack',
      'lines.1.qty',
      { lines: [BREAKER_LINE, { articleNumber: CABLE.articleNumber, qty: 120 }] },
    ],
    ['quantity 0', 'lines.0.qty', { lines: [{ ...BREAKER_LINE, qty: 0 }] }],
    ['quantity 100,000', 'lines.0.qty', { lines: [{ ...BREAKER_LINE, qty: 100_000 }] }],
    ['pickup without a branch', 'branchId', { branchId: null }],
    ['an unknown branch', 'branchId', { branchId: 'unknown' }],
    ['delivery without an address', 'addressId', { fulfilment: 'delivery' }],
    ['a reference of 36 characters', 'reference', { reference: 'x'.repeat(36) }],
    ['a note of 251 characters', 'note', { note: 'x'.repeat(251) }],
    ['a date in the past', 'requestedDate', { requestedDate: '2027-03-14' }],
  ])('refuses %s and names the field %s', async (_description, field, overrides) => {
    const { client } = await startSeededServer();

    const response = await submitOrder(client, overrides);

    expect(listInvalidFields(response)).toEqual([field]);
  });

  it('answers a different total with the current prices', async () => {
    const { client } = await startSeededServer();

    const response = await submitOrder(client, { expectedTotalCents: 250 });

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'PRICE_CHANGED',
        details: { totalCents: 284, lines: [{ index: 0, unitPriceCents: 284 }] },
      },
    });
  });

  it('names every line that cannot be ordered', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { ...BREAKER, articleNumber: 'discontinued', isDiscontinued: 'true' },
      { ...BREAKER, articleNumber: 'no-price', listPrice: '' },
    ]);
    const articleNumbers = ['discontinued', BREAKER.articleNumber, 'no-price', 'unknown'];

    const response = await submitOrder(server.client, {
      lines: articleNumbers.map((articleNumber) => ({ articleNumber, qty: 1 })),
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'PRODUCT_NOT_ORDERABLE', details: { lines: [{ index: 0 }, { index: 2 }, { index: 3 }] } },
    });
  });
});

describe('Idempotency-Key', () => {
  it('is required', async () => {
    const { client } = await startSeededServer();

    const response = await submitOrder(client).unset('Idempotency-Key');

    expect(listInvalidFields(response)).toEqual(['idempotency-key']);
  });

  it('lets parallel requests create one order', async () => {
    const { client } = await startSeededServer();

    await Promise.all(Array.from({ length: 5 }, () => createOrder(client, {}, 'key-1')));

    expect(await getBody(client, '/orders')).toHaveProperty('items.length', 1);
  });

  it('returns the created order even if its product was discontinued since', async () => {
    const server = await startSeededServer();
    const order = await createOrder(server.client, {}, 'key-1');
    await importProducts(server, [{ ...BREAKER, isDiscontinued: 'true' }]);

    const retriedOrder = await createOrder(server.client, {}, 'key-1');

    expect(retriedOrder).toEqual(order);
  });

  it('cannot be reused for another body', async () => {
    const { client } = await startSeededServer();
    await createOrder(client, {}, 'key-1');

    const response = await submitOrder(client, { reference: 'K-2' }, 'key-1');

    expect(response).toMatchObject({ status: 409, body: { code: 'IDEMPOTENCY_KEY_REUSED' } });
  });

  it('is not consumed by a refused order', async () => {
    const { client } = await startSeededServer();
    await submitOrder(client, { expectedTotalCents: 1 }, 'key-1').expect(409);

    const response = await submitOrder(client, {}, 'key-1');

    expect(response.status).toBe(201);
  });

  it('is scoped to the customer', async () => {
    const server = await startSeededServer();
    const otherCustomerClient = await createCustomerClient(server, '4711');
    await createOrder(server.client, {}, 'key-1');

    const order = await createOrder(otherCustomerClient, {}, 'key-1');

    expect(order).toMatchObject({ number: 'SO-100002', customerNumber: '4711' });
  });
});
