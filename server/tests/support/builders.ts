import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { Response } from 'supertest';
import { expect } from 'vitest';
import { errorResponseSchema } from '../../src/http/errors';
import { importCatalog } from '../../src/importers/import-catalog';
import type { Session } from '../../src/modules/auth/schemas';
import type { Order } from '../../src/modules/orders/schemas';
import { getDataPaths } from '../../src/paths';
import { createTemporaryDirectory } from './temporary-directory';
import { type Client, startTestServer, type TestServer } from './test-server';

type Clients = Pick<TestServer, 'guest' | 'erp' | 'createClient'>;

export const LOGIN = { customerNumber: '0815', username: 'anna', password: 'correct horse' };
export const ADDRESS = {
  id: 'workshop',
  name: 'Workshop',
  street: 'Hafenstr. 4',
  postcode: '04109',
  city: 'Leipzig',
};

// Rows of the product CSV.
export const BREAKER = {
  articleNumber: '10000001',
  name: 'Circuit breaker B16',
  listPrice: '2.84',
  discountGroup: 'MCB',
  images: 'breaker.png',
};
export const CABLE = {
  articleNumber: '10000002',
  name: 'Cable NYM-J 3x1.5',
  listPrice: '12.35',
  priceUnit: '100',
  packSize: '50',
  unit: 'm',
};

// The cable's quantity is not a multiple of its pack size. The quote totals 32.00.
export const QUOTE = {
  customerNumber: LOGIN.customerNumber,
  number: 'Q-1',
  validUntil: '2027-03-31',
  lines: [
    { id: 'line-1', articleNumber: BREAKER.articleNumber, qty: 10, unitPriceCents: 200, priceUnit: 1 },
    { id: 'line-2', articleNumber: CABLE.articleNumber, qty: 120, unitPriceCents: 10_000, priceUnit: 1000 },
  ],
};
export const QUOTE_ORDER = {
  lines: QUOTE.lines.map(({ id, articleNumber, qty }) => ({ articleNumber, qty, quoteLineId: id })),
  expectedTotalCents: 3200,
};

async function createSeedSnapshot() {
  const server = await startTestServer();
  await importProducts(server, [BREAKER, CABLE]);
  await saveBranch(server.erp, 'kassel');
  await createCustomerClient(server, LOGIN.customerNumber);
  const { accessToken } = await createSession(server.guest);
  const { commerce, catalog } = server.databases;
  return { accessToken, commerce: commerce.$client.serialize(), catalog: catalog.$client.serialize() };
}

// Seeding takes longer than most tests, so each worker seeds once and each test gets a copy.
let seedSnapshot: ReturnType<typeof createSeedSnapshot> | undefined;

/** Starts a server with `BREAKER`, `CABLE`, the branch `kassel` and a `client` signed in as `LOGIN`. */
export async function startSeededServer(environment?: Record<string, string>) {
  const { accessToken, commerce, catalog } = await (seedSnapshot ??= createSeedSnapshot());
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(getDataPaths(dataDirectory).commerceDatabase, commerce);
  writeFileSync(getDataPaths(dataDirectory).catalogDatabase, catalog);
  const server = await startTestServer({ ...environment, DATA_DIRECTORY: dataDirectory });
  return { ...server, client: server.createClient(accessToken) };
}

export async function importProducts(
  { databases }: Pick<TestServer, 'databases'>,
  products: Partial<Record<string, string>>[],
) {
  const columns = [...new Set(products.flatMap((product) => Object.keys(product)))];
  const rows = products.map((product) => columns.map((column) => product[column] ?? ''));
  const filePath = path.join(createTemporaryDirectory(), 'products.csv');
  writeFileSync(filePath, [columns, ...rows].map((cells) => `${cells.join(',')}\n`).join(''));
  await importCatalog(databases.catalog, { filePaths: [filePath] });
}

export async function saveBranch(erp: Client, id: string, overrides = {}) {
  const branch = { name: 'Kassel', city: 'Kassel', postcode: '34117', openingHours: '07:00–17:00' };
  await erp
    .put(`/integration/branches/${id}`)
    .send({ ...branch, ...overrides })
    .expect(204);
}

export async function createCustomerClient(server: Clients, customerNumber: string) {
  await server.erp
    .put(`/integration/customers/${customerNumber}`)
    .send({ companyName: 'Elektro Brandt', addresses: [ADDRESS] })
    .expect(204);
  return createUserClient(server, customerNumber, LOGIN.username);
}

export async function createUserClient(server: Clients, customerNumber: string, username: string) {
  await server.erp
    .put(`/integration/customers/${customerNumber}/users/${username}`)
    .send({ defaultBranchId: 'kassel', password: LOGIN.password })
    .expect(204);
  const { accessToken } = await createSession(server.guest, { customerNumber, username });
  return server.createClient(accessToken);
}

export function logIn(guest: Client, overrides = {}) {
  return guest.post('/auth/login').send({ ...LOGIN, ...overrides });
}

export async function createSession(guest: Client, overrides = {}): Promise<Session> {
  const response = await logIn(guest, overrides).expect(200);
  return response.body;
}

export function savePrices(erp: Client, overrides = {}) {
  return erp
    .put(`/integration/customers/${LOGIN.customerNumber}/prices`)
    .send({ discounts: [], articlePrices: [], ...overrides });
}

export function saveQuote(erp: Client, overrides = {}) {
  return erp.put('/integration/quotes/quote-1').send({ ...QUOTE, ...overrides });
}

/** By default, one `BREAKER` for pickup. */
export function submitOrder(client: Client, overrides = {}, idempotencyKey: string = randomUUID()) {
  const order = {
    lines: [{ articleNumber: BREAKER.articleNumber, qty: 1 }],
    fulfilment: 'pickup',
    branchId: 'kassel',
    expectedTotalCents: 284,
  };
  return client
    .post('/orders')
    .set('Idempotency-Key', idempotencyKey)
    .send({ ...order, ...overrides });
}

export async function createOrder(client: Client, overrides = {}, idempotencyKey?: string): Promise<Order> {
  const response = await submitOrder(client, overrides, idempotencyKey).expect(201);
  return response.body;
}

export function setOrderStatus(erp: Client, orderId: string, status: string) {
  return erp.put(`/integration/orders/${orderId}/status`).send({ status });
}

/** Returns the body of a GET request that has to succeed. */
export async function getBody(client: Client, url: string, query = {}) {
  const response = await client.get(url).query(query).expect(200);
  return response.body;
}

export function createPng(width: number, height = width) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .png()
    .toBuffer();
}

/** Returns the names of the fields that a 422 response reports. */
export function listInvalidFields(response: Response) {
  expect(response.status).toBe(422);
  return errorResponseSchema.parse(response.body).details?.fields?.map(({ field }) => field);
}
