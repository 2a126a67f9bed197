import { expect, it, onTestFinished } from 'vitest';
import {
  BREAKER,
  createCustomerClient,
  createSession,
  getBody,
  importProducts,
  LOGIN,
  saveBranch,
  submitOrder,
} from '../support/builders';
import type { Client } from '../support/test-server';
import { openDatabases } from '../../src/db/databases';
import { ApiKeyService } from '../../src/modules/api-keys/service';
import type { Order } from '../../src/modules/orders/schemas';
import { startServerProcess } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';

const ORDER_COUNT = 1000;
const KILL_COUNT = 20;
const ORDERS_PER_KILL = ORDER_COUNT / KILL_COUNT;
const DROPPED_RESPONSE_INTERVAL = 5;
const TIMEOUT_MS = 240_000;

/** Closes the databases again, so that each restart has to recover them from the write-ahead log. */
async function createDataDirectory() {
  const dataDirectory = createTemporaryDirectory();
  const databases = openDatabases(dataDirectory);
  const apiKey = new ApiKeyService(databases.commerce).createKey('erp');
  await importProducts({ databases }, [BREAKER]);
  databases.close();
  return { dataDirectory, apiKey };
}

/** Resolves to the order number, or to undefined if the connection fails. */
async function trySubmitOrder(client: Client, reference: string): Promise<string | undefined> {
  const response = await submitOrder(client, { reference }, reference).catch(() => undefined);
  if (response && response.status !== 201)
    throw new Error(`Order ${reference} was refused: ${response.text}`);
  return response?.body.number;
}

async function readOrderFeed(erp: Client, cursor = '0'): Promise<Order[]> {
  const { items, nextCursor } = await getBody(erp, '/integration/orders', { cursor });
  return items.length === 0 ? [] : [...items, ...(await readOrderFeed(erp, nextCursor))];
}

function checkIntegrity(dataDirectory: string) {
  const databases = openDatabases(dataDirectory);
  onTestFinished(databases.close);
  return databases.commerce.$client.pragma('integrity_check', { simple: true });
}

it(
  'stores each of 1,000 retried orders exactly once across 20 SIGKILLs',
  { timeout: TIMEOUT_MS },
  async () => {
    const { dataDirectory, apiKey } = await createDataDirectory();
    let server = await startServerProcess(dataDirectory);
    await saveBranch(server.createClient(apiKey), 'kassel');
    await createCustomerClient({ ...server, erp: server.createClient(apiKey) }, LOGIN.customerNumber);
    const { accessToken } = await createSession(server.guest);
    const references = Array.from({ length: ORDER_COUNT }, (_, index) => `K-${index}`);
    const acknowledgedNumbers = new Map<string, string>();

    function submitUnacknowledged(orderCount: number, { dropsResponses }: { dropsResponses: boolean }) {
      const pendingReferences = references
        .slice(0, orderCount)
        .filter((reference) => !acknowledgedNumbers.has(reference));
      return pendingReferences.map(async (reference, index) => {
        const number = await trySubmitOrder(server.createClient(accessToken), reference);
        const isDropped = dropsResponses && index % DROPPED_RESPONSE_INTERVAL === 0;
        if (number && !isDropped) acknowledgedNumbers.set(reference, number);
      });
    }

    for (let killCount = 1; killCount <= KILL_COUNT; killCount++) {
      const submissions = submitUnacknowledged(killCount * ORDERS_PER_KILL, { dropsResponses: true });
      // The second half of the requests is still in flight when the process dies.
      await submissions[Math.floor(submissions.length / 2)];
      await server.stopProcess('SIGKILL');
      await Promise.all(submissions);
      server = await startServerProcess(dataDirectory);
    }
    await Promise.all(submitUnacknowledged(ORDER_COUNT, { dropsResponses: false }));

    const orders = await readOrderFeed(server.createClient(apiKey));
    expect(orders.map((order) => order.reference).toSorted()).toEqual(references.toSorted());
    expect(new Map(orders.map((order) => [order.reference, order.number]))).toEqual(acknowledgedNumbers);
    expect(orders.flatMap((order) => order.lines)).toHaveLength(ORDER_COUNT);
    expect(checkIntegrity(dataDirectory)).toBe('ok');
  },
);
