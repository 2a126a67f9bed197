import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ORDER_STATUSES } from '@/domain/order-status';
import { KNOWN_ARTICLES } from '../../../dev/seed/known-articles';
import { readApiKey, readSeedState, writeSeedState } from '../../../dev/seed/seed-files';
import { TEST_LOGINS, type TestLogin } from '../../../dev/test-logins';
import { createTemporaryDirectory } from '../support/temporary-directory';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const TSX_ARGUMENTS = ['--import', 'tsx'];

let seedDirectory: string;
/** For the tests that change no data. */
let sharedServer: Awaited<ReturnType<typeof forkDevServer>>;

function runSeed(dataDirectory: string) {
  const seedArguments = ['dev/seed/main.ts', '--size', 'small', '--data-directory', dataDirectory];
  execFileSync(process.execPath, [...TSX_ARGUMENTS, ...seedArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'pipe',
  });
}

function copySeed() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(seedDirectory, dataDirectory, { recursive: true });
  return dataDirectory;
}

async function forkDevServer(dataDirectory: string) {
  const child = fork('dev/server/main.ts', ['--data-directory', dataDirectory, '--port', '0'], {
    cwd: PROJECT_DIRECTORY,
    execArgv: TSX_ARGUMENTS,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [{ port }] = await once(child, 'message');
  const createClient = () => supertest.agent(`http://127.0.0.1:${port}`);

  async function signIn(login: TestLogin) {
    const { body: session } = await createClient().post('/auth/login').send(login);
    return createClient().auth(session.accessToken, { type: 'bearer' });
  }

  async function stopServer() {
    child.kill();
    await once(child, 'exit');
  }

  return {
    guest: createClient(),
    erp: createClient().auth(readApiKey(dataDirectory), { type: 'bearer' }),
    signIn,
    stopServer,
  };
}

async function startDevServer(dataDirectory = copySeed()) {
  const server = await forkDevServer(dataDirectory);
  onTestFinished(server.stopServer);
  return server;
}

function listValues(items: Record<string, unknown>[], fieldName: string) {
  return items.map((item) => item[fieldName]);
}

beforeAll(async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'ferrule-seed-'));
  const sharedDirectory = path.join(directory, 'shared');
  seedDirectory = path.join(directory, 'seed');
  runSeed(seedDirectory);
  cpSync(seedDirectory, sharedDirectory, { recursive: true });
  sharedServer = await forkDevServer(sharedDirectory);

  return async () => {
    await sharedServer.stopServer();
    rmSync(directory, { recursive: true });
  };
});

describe('seed', () => {
  it('gives the known articles their stated net prices', async () => {
    const buyer = await sharedServer.signIn(TEST_LOGINS.established);
    const articles = Object.values(KNOWN_ARTICLES);

    const responses = await Promise.all(
      articles.map(({ articleNumber }) => buyer.get(`/products/${articleNumber}`)),
    );

    expect(responses.map(({ body }) => body.netPriceCents)).toEqual(listValues(articles, 'netPriceCents'));
  });

  it('creates an order in every status', async () => {
    const buyer = await sharedServer.signIn(TEST_LOGINS.established);

    const { body } = await buyer.get('/orders');

    expect(new Set(listValues(body.items, 'status'))).toEqual(new Set(ORDER_STATUSES));
  });

  it('refuses a directory that is not empty and keeps its files', () => {
    const filePath = path.join(createTemporaryDirectory(), 'commerce.db');
    writeFileSync(filePath, 'existing data');

    expect(() => runSeed(path.dirname(filePath))).toThrow('Cannot seed a directory that is not empty');
    expect(readFileSync(filePath, 'utf8')).toBe('existing data');
  });
});

describe('development server', () => {
  it('renders a product image on its first request', async () => {
    const response = await sharedServer.guest.get('/media/sheathed-cable-3.webp');

    expect(response.type).toBe('image/webp');
  });

  it('restores the offers of an old data directory', async () => {
    const dataDirectory = copySeed();
    const { erp } = await startDevServer(dataDirectory);
    await erp.delete('/integration/offers/led-lamps').expect(204);
    writeSeedState(dataDirectory, { ...readSeedState(dataDirectory), referenceDate: '2020-01-01' });

    const { signIn } = await startDevServer(dataDirectory);
    const buyer = await signIn(TEST_LOGINS.established);
    const { body } = await buyer.get('/home');

    expect(listValues(body.offers, 'id')).toContain('led-lamps');
  });

  it('advances a new order to ready for pickup', async () => {
    const { guest, signIn } = await startDevServer();
    const buyer = await signIn(TEST_LOGINS.established);
    const { body: order } = await buyer
      .post('/orders')
      .set('Idempotency-Key', crypto.randomUUID())
      .send({
        lines: [{ articleNumber: KNOWN_ARTICLES.breaker.articleNumber, qty: 1 }],
        fulfilment: 'pickup',
        branchId: 'kassel',
        expectedTotalCents: 284,
      });
    const getStatus = async () => (await buyer.get(`/orders/${order.id}`)).body.status;

    await guest.put('/dev/clock').send({ offsetMs: 180_000 });

    await expect.poll(getStatus, { timeout: 30_000 }).toBe('readyForPickup');
  });
});
