import type { RequestListener } from 'node:http';

import type { Clock } from '@/domain/clock';
import { parseConfig } from '@/server/src/config';
import { createApp } from '@/server/src/create-app';
import { type Databases, openDatabases } from '@/server/src/db/databases';
import { createLogger } from '@/server/src/logger';

import { LOOPBACK_HOST } from './addresses';
import { startListener } from './listener';

const RAISED_RATE_LIMIT = '1000000';

type LoopbackApiOptions = { dataDirectory: string; clock: Clock; environment?: Record<string, string> };

type LoopbackApi = {
  app: RequestListener;
  baseUrl: string;
  databases: Databases;
  close: () => Promise<void>;
};

/** Starts the real API on a free loopback port. The seed and the ERP stand-in call it there, free of faults. */
export async function startLoopbackApi({
  dataDirectory,
  clock,
  environment,
}: LoopbackApiOptions): Promise<LoopbackApi> {
  const config = parseConfig({
    DATA_DIRECTORY: dataDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    RATE_LIMIT_PER_MINUTE: RAISED_RATE_LIMIT,
    PUBLIC_RATE_LIMIT_PER_MINUTE: RAISED_RATE_LIMIT,
    LOGIN_FAILURE_LIMIT: RAISED_RATE_LIMIT,
    ...environment,
  });
  const databases = openDatabases(config.dataDirectory);
  const app = createApp({ config, databases, clock, logger: createLogger(config) });
  const listener = await startListener(LOOPBACK_HOST, 0);
  listener.server.on('request', app);

  async function close(): Promise<void> {
    await listener.close();
    databases.close();
  }

  return { app, baseUrl: `http://${LOOPBACK_HOST}:${listener.port}`, databases, close };
}
