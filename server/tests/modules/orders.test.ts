import { describe, expect, it } from 'vitest';
import {
  ADDRESS,
  BREAKER,
  CABLE,
  createOrder,
  createUserClient,
  getBody,
  importProducts,
  listInvalidFields,
  LOGIN,
  setOrderStatus,
  startSeededServer,
} from '../support/builders';

describe('GET /orders', () => {
  it('pages newest first without repeating a row when an order arrives in between', async () => {
    const { client } = await startSeededServer();
    await Promise.all(Array.from({ length: 32 }, () => createOrder(client)));
    const { nextCursor } = await getBody(client, '/orders');
    await createOrder(client);

    const secondPage = await getBody(client, '/orders', { cursor: nextCursor });

    expect(secondPage).toMatchObject({
      items: [{ number: 'SO-100002' }, { number: 'SO-100001' }],
      nextCursor: null,
    });
  });

  it('summarizes an order for its row', async () => {
    const { client } = await startSeededServer();
    await createOrder(client);

    const { items } = await getBody(client, '/orders');

    expect(items).toMatchObject([
      { totalCents: 284, lineCount: 1, branchName: 'Kassel', imageUrls: ['/media/breaker.png'] },
    ]);
  });

  it.each([
    { q: 'so-100002', expected: ['SO-100002'] },
    { q: 'ärztehaus', expected: ['SO-100001'] },
    { q: CABLE.articleNumber, expected: ['SO-100002'] },
    { q: 'b16 breaker', expected: ['SO-100001'] },
    { q: 'breaker cable', expected: [] },
    { q: '%', expected: [] },
  ])('finds $expected for $q', async ({ q, expected }) => {
    const { client } = await startSeededServer();
    await createOrder(client, { reference: 'Ärztehaus' });
    await createOrder(client, {
      lines: [{ articleNumber: CABLE.articleNumber, qty: 100 }],
      expectedTotalCents: 1235,
    });

    const { items } = await getBody(client, '/orders', { q });

    expect(items).toMatchObject(expected.map((number) => ({ number })));
  });

  it('finds the order of an idempotency key', async () => {
    const { client } = await startSeededServer();
    await createOrder(client, {}, 'key-1');
    await createOrder(client, {}, 'key-2');

    const { items } = await getBody(client, '/orders', { idempotencyKey: 'key-1' });

    expect(items).toMatchObject([{ number: 'SO-100001' }]);
  });

  it('treats parameters without a value as absent', async () => {
    const { client } = await startSeededServer();
    await createOrder(client);

    const { items } = await getBody(client, '/orders?q=&cursor=&idempotencyKey=');

    expect(items).toHaveLength(1);
  });

  it("includes a colleague's orders", async () => {
    const server = await startSeededServer();
    await createOrder(await createUserClient(server, LOGIN.customerNumber, 'ben'));

    const { items } = await getBody(server.client, '/orders');

    expect(items).toHaveLength(1);
  });
});

describe('GET /orders/{id}', () => {
  it('keeps name, price and price unit after an import changes them', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...CABLE, listPrice: '65.05' }]);
    const { id } = await createOrder(server.client, {
      lines: [{ articleNumber: CABLE.articleNumber, qty: 300 }],
      expectedTotalCents: 19_515,
    });
    await importProducts(server, [{ ...CABLE, name: 'Renamed', listPrice: '650.50', priceUnit: '1000' }]);

    const order = await getBody(server.client, `/orders/${id}`);

    expect(order).toMatchObject({
      totalCents: 19_515,
      lines: [{ name: CABLE.name, unitPriceCents: 6505, priceUnit: 100 }],
    });
  });

  it('keeps the address after the ERP removes it', async () => {
    const { client, erp } = await startSeededServer();
    const { id } = await createOrder(client, { fulfilment: 'delivery', addressId: ADDRESS.id });
    await erp.put('/integration/customers/0815').send({ companyName: 'Brandt', addresses: [] }).expect(204);

    const order = await getBody(client, `/orders/${id}`);

    expect(order.address).toEqual(ADDRESS);
  });
});

describe('PUT /integration/orders/{id}/status', () => {
  it('stores each change with its time', async () => {
    const { client, erp, clock } = await startSeededServer();
    const { id } = await createOrder(client);
    clock.setTime('2027-03-15T09:05:00Z');

    await setOrderStatus(erp, id, 'confirmed');

    expect(await getBody(client, `/orders/${id}`)).toMatchObject({
      status: 'confirmed',
      statusHistory: [
        { status: 'submitted', changedAt: '2027-03-15T09:00:00.000Z' },
        { status: 'confirmed', changedAt: '2027-03-15T09:05:00.000Z' },
      ],
    });
  });

  it('ignores a repetition of the current status', async () => {
    const { client, erp } = await startSeededServer();
    const { id } = await createOrder(client);

    await setOrderStatus(erp, id, 'submitted').expect(204);

    expect(await getBody(client, `/orders/${id}`)).toHaveProperty('statusHistory.length', 1);
  });

  it('refuses a backward transition', async () => {
    const { client, erp } = await startSeededServer();
    const { id } = await createOrder(client);
    await setOrderStatus(erp, id, 'confirmed');

    const response = await setOrderStatus(erp, id, 'submitted');

    expect(response).toMatchObject({ status: 409, body: { code: 'INVALID_STATUS_TRANSITION' } });
  });
});

describe('GET /integration/orders', () => {
  it('delivers the orders after the cursor in submission order, with their lines', async () => {
    const { client, erp } = await startSeededServer();
    await createOrder(client);
    const { nextCursor } = await getBody(erp, '/integration/orders');
    const newOrders = [await createOrder(client), await createOrder(client)];

    const { items } = await getBody(erp, '/integration/orders', { cursor: nextCursor });

    expect(items).toEqual(newOrders);
  });

  it('refuses a cursor whose order was lost in a restore', async () => {
    const original = await startSeededServer();
    await createOrder(original.client);
    const { nextCursor } = await getBody(original.erp, '/integration/orders');
    const restored = await startSeededServer();
    await createOrder(restored.client);

    const response = await restored.erp.get('/integration/orders').query({ cursor: nextCursor });

    expect(listInvalidFields(response)).toEqual(['cursor']);
  });

  it('leaves an order to the next page if the page would exceed 2,000 lines', async () => {
    const { client, erp } = await startSeededServer();
    const lines = Array.from({ length: 2000 }, () => ({ articleNumber: BREAKER.articleNumber, qty: 1 }));
    await createOrder(client, { lines, expectedTotalCents: 568_000 });
    await createOrder(client);
    const { nextCursor } = await getBody(erp, '/integration/orders');

    const { items } = await getBody(erp, '/integration/orders', { cursor: nextCursor });

    expect(items).toMatchObject([{ number: 'SO-100002' }]);
  });

  it('keeps the cursor while there is no new order', async () => {
    const { client, erp } = await startSeededServer();
    await createOrder(client);
    const { nextCursor } = await getBody(erp, '/integration/orders');

    const feed = await getBody(erp, '/integration/orders', { cursor: nextCursor });

    expect(feed).toEqual({ items: [], nextCursor });
  });
});
