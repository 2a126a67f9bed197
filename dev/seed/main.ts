import { parseArgs } from 'node:util';

import { exitWithError } from '@/server/src/exit-with-error';

import { seedDataDirectory } from './seed-data-directory';
import { getDefaultDataDirectory, parseSeedSize } from './seed-size';

async function runSeed(): Promise<void> {
  const { values } = parseArgs({
    options: { 'data-directory': { type: 'string' }, size: { type: 'string' } },
  });
  const size = parseSeedSize(values.size);
  await seedDataDirectory(values['data-directory'] ?? getDefaultDataDirectory(size), size);
}

runSeed().catch(exitWithError);
