import { describe, expect, it } from 'vitest';
import {
  ADDRESS,
  BREAKER,
  createCustomerClient,
  createOrder,
  getBody,
  QUOTE_ORDER,
  saveQuote,
  startSeededServer,
  submitOrder,
} from '../support/builders';
import type { Client } from '../support/test-server';
import { fillPath, type Operation, OPERATIONS } from '../support/openapi-operations';
import { createWatchListEditor } from '../support/watch-list-editor';

const EDIT = {
  name: 'Site B',
  qty: 1,
  items: [{ articleNumber: BREAKER.articleNumber, qty: 1 }],
  editedAt: '2027-03-15T08:30:00Z',
};

// Offers are the only resource with an id that all customers share.
const OWNED_RESOURCE_OPERATIONS = OPERATIONS.filter(
  ({ authentication, path }) =>
    authentication === 'user' && path.includes('{id}') && !path.startsWith('/offers'),
);

function formatOperation({ method, path }: Operation) {
  return `${method.toUpperCase()} ${path}`;
}

/** Sends each operation, with the id that `ids` has for its first path segment, and lists those answered with `status`. */
async function listOperationsAnswering(
  status: number,
  client: Client,
  operations: Operation[],
  ids: Record<string, string> = {},
) {
  const matches: string[] = [];
  for (const operation of operations) {
    const [, collection = ''] = operation.path.split('/');
    const url = fillPath(operation.path, (name) =>
      name === 'id' ? (ids[collection] ?? 'unknown') : BREAKER.articleNumber,
    );
    const response = await client[operation.method](url)
      .query(EDIT)
      .send(operation.bodySchema && EDIT);
    if (response.status === status) matches.push(formatOperation(operation));
  }
  return matches;
}

async function startServerWithOwnedResources() {
  const server = await startSeededServer();
  const order = await createOrder(server.client, {}, 'key-1');
  await saveQuote(server.erp).expect(204);
  await createWatchListEditor(server.client).createList('Site A', 0).expect(201);
  const ids = { orders: order.id, quotes: 'quote-1', watchlists: 'list-1' };
  return { ...server, ids, otherCustomerClient: await createCustomerClient(server, '4711') };
}

describe('authentication', () => {
  it('is waived for these operations only', () => {
    const publicOperations = OPERATIONS.filter(({ authentication }) => authentication === 'public');

    expect(publicOperations.map(formatOperation).toSorted()).toEqual([
      'GET /config',
      'GET /health',
      'GET /media/{name}',
      'GET /openapi.json',
      'POST /analytics/events',
      'POST /auth/login',
      'POST /auth/logout',
      'POST /auth/refresh',
      'POST /feedback',
    ]);
  });

  it('is by API key for exactly the integration routes', () => {
    const apiKeyOperations = OPERATIONS.filter(({ authentication }) => authentication === 'apiKey');

    expect(apiKeyOperations).toEqual(OPERATIONS.filter(({ path }) => path.startsWith('/integration/')));
  });

  it.each([
    { authentication: 'user', sender: 'guest' },
    { authentication: 'user', sender: 'erp' },
    { authentication: 'apiKey', sender: 'guest' },
    { authentication: 'apiKey', sender: 'client' },
  ] as const)('refuses $sender on every $authentication route', async ({ authentication, sender }) => {
    const server = await startSeededServer();
    const operations = OPERATIONS.filter((operation) => operation.authentication === authentication);

    const refusedOperations = await listOperationsAnswering(401, server[sender], operations);

    expect(refusedOperations).toEqual(operations.map(formatOperation));
  });
});

describe('ownership', () => {
  it('answers 404 to another customer on every route of an owned resource', async () => {
    const { otherCustomerClient, ids } = await startServerWithOwnedResources();

    const refusedOperations = await listOperationsAnswering(
      404,
      otherCustomerClient,
      OWNED_RESOURCE_OPERATIONS,
      ids,
    );

    expect(refusedOperations).toEqual(OWNED_RESOURCE_OPERATIONS.map(formatOperation));
  });

  it('answers 404 to the owner on none of them', async () => {
    const { client, ids } = await startServerWithOwnedResources();

    const refusedOperations = await listOperationsAnswering(404, client, OWNED_RESOURCE_OPERATIONS, ids);

    expect(refusedOperations).toEqual([]);
  });

  it.each(['/orders', '/orders?idempotencyKey=key-1', '/orders?q=breaker', '/quotes', '/watchlists'])(
    "keeps another customer's rows out of %s",
    async (url) => {
      const { otherCustomerClient } = await startServerWithOwnedResources();

      const { items } = await getBody(otherCustomerClient, url);

      expect(items).toEqual([]);
    },
  );

  it("keeps another customer's orders out of /home", async () => {
    const { otherCustomerClient } = await startServerWithOwnedResources();

    const home = await getBody(otherCustomerClient, '/home');

    expect(home).toMatchObject({ activeOrders: [], buyAgain: [] });
  });

  it("refuses to create a watch list with another customer's id", async () => {
    const { otherCustomerClient } = await startServerWithOwnedResources();

    const response = await createWatchListEditor(otherCustomerClient).createList('Site B', 1);

    expect(response.status).toBe(404);
  });

  it("refuses to order another customer's quote", async () => {
    const { otherCustomerClient } = await startServerWithOwnedResources();

    const response = await submitOrder(otherCustomerClient, QUOTE_ORDER);

    expect(response.status).toBe(404);
  });

  it("keeps another customer's quote prices out of the cart preview", async () => {
    const { otherCustomerClient } = await startServerWithOwnedResources();

    const response = await otherCustomerClient.post('/cart/preview').send({ lines: QUOTE_ORDER.lines });

    expect(response.body.lines[0]).toMatchObject({
      error: 'quoteNotFound',
      quoteId: null,
      unitPriceCents: 284,
    });
  });

  it("refuses delivery to another customer's address", async () => {
    const { client, otherCustomerClient } = await startServerWithOwnedResources();
    const { body: address } = await client
      .post('/addresses')
      .send({ ...ADDRESS, name: 'Site A' })
      .expect(201);

    const response = await submitOrder(otherCustomerClient, {
      fulfilment: 'delivery',
      addressId: address.id,
    });

    expect(response.status).toBe(404);
  });
});
