import { describe, expect, it } from 'vitest';
import {
  BREAKER,
  CABLE,
  createOrder,
  getBody,
  importProducts,
  setOrderStatus,
  startSeededServer,
} from '../support/builders';

describe('GET /home', () => {
  it('is empty for a new customer', async () => {
    const { client } = await startSeededServer();

    const home = await getBody(client, '/home');

    expect(home).toEqual({ offers: [], newProducts: [], activeOrders: [], buyAgain: [] });
  });

  it('lists the new products that are not discontinued', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { ...BREAKER, isNew: 'true' },
      { ...CABLE, isNew: 'true', isDiscontinued: 'true' },
    ]);

    const { newProducts } = await getBody(server.client, '/home');

    expect(newProducts).toMatchObject([
      { name: BREAKER.name, netPriceCents: 284, stock: { branchId: 'kassel' } },
    ]);
  });

  it('lists the orders that have no final status, newest first', async () => {
    const { client, erp } = await startSeededServer();
    await createOrder(client);
    await createOrder(client);
    const { id } = await createOrder(client);
    await setOrderStatus(erp, id, 'cancelled');

    const { activeOrders } = await getBody(client, '/home');

    expect(activeOrders).toMatchObject([{ number: 'SO-100002' }, { number: 'SO-100001' }]);
  });

  it('suggests the most frequently ordered products first, with their last quantity', async () => {
    const { client } = await startSeededServer();
    await createOrder(client);
    await createOrder(client, {
      lines: [{ articleNumber: BREAKER.articleNumber, qty: 10 }],
      expectedTotalCents: 2840,
    });
    await createOrder(client, {
      lines: [{ articleNumber: CABLE.articleNumber, qty: 100 }],
      expectedTotalCents: 1235,
    });

    const { buyAgain } = await getBody(client, '/home');

    expect(buyAgain).toMatchObject([
      { product: { name: BREAKER.name }, lastQty: 10 },
      { product: { name: CABLE.name }, lastQty: 100 },
    ]);
  });

  it('does not suggest a product that was discontinued since', async () => {
    const server = await startSeededServer();
    await createOrder(server.client);
    await importProducts(server, [{ ...BREAKER, isDiscontinued: 'true' }]);

    const { buyAgain } = await getBody(server.client, '/home');

    expect(buyAgain).toEqual([]);
  });
});
