import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, readFileSync } from 'node:fs';
import { Agent } from 'node:http';
import { join } from 'node:path';

import { create as createAxios } from 'axios';

import type { Faults } from '@/dev/server/faults';
import { TEST_LOGINS } from '@/dev/test-logins';
import { createApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/api-types';

const testDirectory = String(process.env.FERRULE_TEST_DIRECTORY);
const dataDirectory = join(testDirectory, randomUUID());

let serverProcess: ChildProcess;
let baseUrl = '';
let clockOffsetMs = 0;

function createHttpClient(bearerToken?: string) {
  return createAxios({
    baseURL: baseUrl,
    headers: bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {},
    httpAgent: new Agent({ keepAlive: false }),
    paramsSerializer: { indexes: null },
  });
}

function waitForPort(childProcess: ChildProcess) {
  return new Promise<number>((resolve, reject) => {
    childProcess.once('message', ({ port }: { port: number }) => resolve(port));
    childProcess.once('exit', (exitCode) => reject(new Error(`Test server exited: exitCode=${exitCode}`)));
  });
}

/** The development server of the current test file. Importing this module starts and stops it. */
export const server = {
  get baseUrl() {
    return baseUrl;
  },

  /** The integration API, as the supplier's ERP calls it. */
  get erp() {
    const apiKey = readFileSync(join(dataDirectory, 'dev-api-key.txt'), 'utf8').trim();
    return createApiClient(createHttpClient(apiKey));
  },

  /** Runs in step with the server's clock. */
  clock: { now: () => new Date(Date.now() + clockOffsetMs) },

  async advanceClock(durationMs: number) {
    clockOffsetMs += durationMs;
    await createHttpClient().put('/dev/clock', { offsetMs: clockOffsetMs });
  },

  /** Replaces all fault switches. */
  async setFaults(faults: Partial<Faults>) {
    await createHttpClient().put('/dev/faults', faults);
  },

  /** Returns the app API as a second device with this login sees it. */
  async signIn(login: Schemas['LoginRequest'] = TEST_LOGINS.established) {
    const { accessToken } = await createApiClient(createHttpClient()).post('/auth/login', { body: login });
    return createApiClient(createHttpClient(accessToken));
  },

  /** Creates a customer without discounts, addresses or history, and returns its user's login. */
  async createCustomer() {
    const login = { ...TEST_LOGINS.newCustomer, customerNumber: randomUUID().slice(0, 8) };
    const { customerNumber, username, password } = login;
    await server.erp.put('/integration/customers/{customerNumber}', {
      path: { customerNumber },
      body: { companyName: 'Test Electrical' },
    });
    await server.erp.put('/integration/customers/{customerNumber}/users/{username}', {
      path: { customerNumber, username },
      body: { password, defaultBranchId: 'kassel' },
    });
    return login;
  },
};

beforeAll(async () => {
  cpSync(join(testDirectory, 'seed'), dataDirectory, { recursive: true });
  serverProcess = fork(
    'server/.dev-build/server.js',
    ['--data-directory', dataDirectory, '--port', '0', '--no-erp'],
    {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  baseUrl = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
});

beforeEach(async () => {
  await server.setFaults({});
  await server.advanceClock(-clockOffsetMs);
});

afterAll(async () => {
  const isRunning = serverProcess.kill('SIGKILL');
  if (isRunning) await once(serverProcess, 'exit');
});
