import { once } from 'node:events';
import type { Server } from 'node:http';
import { systemClock } from '@/domain/clock';
import { parseConfig } from './config';
import { createApp } from './create-app';
import { openDatabases } from './db/databases';
import { exitWithError } from './exit-with-error';
import { createHttpServer } from './http/create-http-server';
import { createLogger } from './logger';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config);
  const databases = openDatabases(config.dataDirectory);
  const app = createApp({ config, databases, clock: systemClock, logger });
  const server = createHttpServer(app);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);

  await once(server.listen(config.port, config.host), 'listening');
  logger.info({ address: server.address() }, 'Server listening');

  await stopSignal;
  logger.info('Server stopping');
  await closeServer(server);
  databases.close();
}

/** Stops accepting connections and gives running requests `SHUTDOWN_TIMEOUT_MS` to finish. */
async function closeServer(server: Server): Promise<void> {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends idle connections only. This ends the others soon after their response.
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
  clearTimeout(timeout);
}

await runServer().catch(exitWithError);
