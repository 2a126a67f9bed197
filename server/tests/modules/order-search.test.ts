import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Database } from '../../src/db/databases';
import { runInTransaction } from '../../src/db/statements';
import { OrderRepository } from '../../src/modules/orders/repository';
import { OrderSearch, UNINDEXED_ORDER_COUNT } from '../../src/modules/orders/search';
import { createCustomerClient, createOrder, getBody, LOGIN, startSeededServer } from '../support/builders';
import type { Client } from '../support/test-server';

const FIRST_PAGE = { cursor: Infinity, limit: 1000 };
const UNINDEXED_REFERENCES = Array.from({ length: UNINDEXED_ORDER_COUNT }, () => 'old site');

/** Stores one order without lines for each reference, which is faster than submitting them. */
async function insertOrders(database: Database, client: Client, references: string[]) {
  const { id: userId, customerNumber } = await getBody(client, '/me');
  const repository = new OrderRepository(database, new OrderSearch(database));
  const order = {
    customerNumber,
    userId,
    requestHash: '',
    createdAt: '2027-03-15T09:00:00.000Z',
    fulfilment: 'pickup',
    branchId: 'kassel',
    address: null,
    note: '',
    requestedDate: null,
    totalCents: 0,
  } as const;
  return runInTransaction(database, () =>
    references.map((reference) =>
      repository.insertOrder({ ...order, reference, idempotencyKey: randomUUID() }, []),
    ),
  );
}

async function startServerWithLongHistory() {
  const server = await startSeededServer();
  await insertOrders(server.databases.commerce, server.client, UNINDEXED_REFERENCES);
  return server;
}

describe('GET /orders?q= in a long history', () => {
  it('finds a new order by parts of its words', async () => {
    const { client } = await startServerWithLongHistory();
    await createOrder(client, { reference: 'Ärztehaus' });

    const { items } = await getBody(client, '/orders', { q: 'ÄRZTE reak 16' });

    expect(items).toMatchObject([{ number: 'SO-100201' }]);
  });

  it('pages from indexed orders into unindexed ones', async () => {
    const { client, databases } = await startServerWithLongHistory();
    await insertOrders(databases.commerce, client, UNINDEXED_REFERENCES.slice(0, 32));
    const { nextCursor } = await getBody(client, '/orders', { q: 'site' });

    const { items } = await getBody(client, '/orders', { q: 'site', cursor: nextCursor });

    expect(items.slice(0, 3)).toMatchObject([
      { number: 'SO-100202' },
      { number: 'SO-100201' },
      { number: 'SO-100200' },
    ]);
  });

  it('hides the orders of a customer whose number yields the same tokens', async () => {
    const server = await startSeededServer();
    const owner = await createCustomerClient(server, 'A-1');
    const otherCustomer = await createCustomerClient(server, 'a.1');
    await insertOrders(server.databases.commerce, owner, [...UNINDEXED_REFERENCES, 'Ärztehaus']);

    const { items } = await getBody(otherCustomer, '/orders', { q: 'ärztehaus' });

    expect(items).toEqual([]);
  });
});

describe('OrderSearch', () => {
  it('finds exactly the orders that contain every word', async () => {
    const { client, databases } = await startSeededServer();
    const unit = fc.constantFrom('a', 'b', 'ü', 'ж', '𠮷', '1', ' ', '-', '_', '"', '*', '(', ',', '²', '🔌');
    const references = fc.sample(fc.string({ unit, maxLength: 20 }), {
      seed: 1,
      numRuns: 2 * UNINDEXED_ORDER_COUNT,
    });
    const orders = await insertOrders(databases.commerce, client, references);
    const search = new OrderSearch(databases.commerce);

    const property = fc.property(fc.string({ unit, maxLength: 5 }), (query) => {
      const expectedSequences = orders
        .filter((order) =>
          query.split(' ').every((word) => `${order.number} ${order.reference}`.includes(word)),
        )
        .map((order) => order.sequence)
        .toReversed();

      expect(search.findSequences(LOGIN.customerNumber, query, FIRST_PAGE)).toEqual(expectedSequences);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
