import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { exitWithError } from '@/server/src/exit-with-error';

import { seedDataDirectory } from '../seed/seed-data-directory';
import { isSeeded } from '../seed/seed-files';
import { getDefaultDataDirectory, parseSeedSize } from '../seed/seed-size';
import { DEFAULT_API_PORT, LOOPBACK_HOST } from './addresses';
import { startDevServer } from './start-dev-server';

/** `disconnect` stops a forked server whose parent has exited. */
const STOP_EVENTS = ['SIGINT', 'SIGTERM', 'disconnect'];

async function runDevServer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'data-directory': { type: 'string' },
      size: { type: 'string' },
      host: { type: 'string', default: LOOPBACK_HOST },
      port: { type: 'string', default: String(DEFAULT_API_PORT) },
      'no-erp': { type: 'boolean', default: false },
    },
  });
  const size = parseSeedSize(values.size);
  const dataDirectory = values['data-directory'] ?? getDefaultDataDirectory(size);
  if (!isSeeded(dataDirectory)) {
    console.log(`Seeding ${dataDirectory} with the ${size} catalog`);
    await seedDataDirectory(dataDirectory, size);
  }

  const server = await startDevServer({
    dataDirectory,
    host: values.host,
    port: Number(values.port),
    isErpEnabled: !values['no-erp'],
  });
  console.log(`API listening on ${server.origin}`);
  process.send?.({ port: server.port });

  await Promise.race(STOP_EVENTS.map((eventName) => once(process, eventName)));
  await server.close();
  process.exit();
}

runDevServer().catch(exitWithError);
