import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config';
import { createApp } from '../../src/create-app';
import { openDatabases } from '../../src/db/databases';
import { createHttpServer } from '../../src/http/create-http-server';
import { ApiKeyService } from '../../src/modules/api-keys/service';
import { createTemporaryDirectory } from './temporary-directory';

export type Client = ReturnType<typeof supertest.agent>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the app on an empty data directory until the current test finishes. */
export async function startTestServer(environment: Record<string, string> = {}) {
  const config = parseConfig({ DATA_DIRECTORY: createTemporaryDirectory(), ...environment });
  const databases = openDatabases(config.dataDirectory);
  const clock = createTestClock('2027-03-15T09:00:00.000Z');
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const httpServer = createHttpServer(createApp({ config, databases, clock, logger }));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    httpServer.close();
    databases.close();
  });

  const createClient = (token: string) => supertest.agent(httpServer).auth(token, { type: 'bearer' });
  const guest = supertest.agent(httpServer);
  const apiKeyName = randomUUID();
  const erp = createClient(new ApiKeyService(databases.commerce).createKey(apiKeyName));
  return { config, databases, clock, logLines, guest, erp, apiKeyName, createClient };
}

function createTestClock(startTime: string) {
  let currentTime = new Date(startTime);
  return {
    now: () => currentTime,
    setTime: (time: string) => {
      currentTime = new Date(time);
    },
  };
}
