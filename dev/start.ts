import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { exitWithError } from '@/server/src/exit-with-error';

import { isSeeded } from './seed/seed-files';
import { getDefaultDataDirectory, parseSeedSize, type SeedSize } from './seed/seed-size';
import { ALL_INTERFACES_HOST, DEFAULT_API_PORT, getLanAddress } from './server/addresses';
import { TEST_LOGINS } from './test-logins';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Offline mode alone still downloads the debugger's desktop shell. Headless mode does not. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Seeds in a child process, because this file must load without the server's packages. */
function seedOnFirstRun(size: SeedSize): void {
  const dataDirectory = getDefaultDataDirectory(size);
  if (!isSeeded(dataDirectory)) {
    console.log(`First run: seeding ${dataDirectory}`);
    execFileSync(process.execPath, ['--import', 'tsx', 'dev/seed/main.ts', '--size', size], {
      stdio: 'inherit',
    });
  }
}

function printSummary(lanAddress: string): void {
  const { customerNumber, username, password } = TEST_LOGINS.established;
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Metro for phone  http://${lanAddress}:${METRO_PORT} (enter it in the development build)
  API              http://${lanAddress}:${DEFAULT_API_PORT}

  Customer number  ${customerNumber}
  User name        ${username}
  Password         ${password}

  Ctrl-C stops everything.
`);
}

/** Runs the API and both bundlers until one of them exits. */
async function runProcesses(size: SeedSize, lanAddress: string): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `npm run --silent build --prefix server && tsx dev/server/main.ts --size ${size} --host ${ALL_INTERFACES_HOST}`,
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: `http://${lanAddress}:${DEFAULT_API_PORT}`,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      },
      {
        name: 'preview',
        command: `expo start dev/preview --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${DEFAULT_API_PORT}` },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
  );
  // concurrently has already printed which process failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { size: { type: 'string' } } });
  const size = parseSeedSize(values.size);
  if (!existsSync('server/node_modules')) {
    throw new Error("The server's packages are missing. Install them with: npm ci --prefix server");
  }
  seedOnFirstRun(size);
  const lanAddress = getLanAddress();
  printSummary(lanAddress);
  await runProcesses(size, lanAddress);
}

startDevelopment().catch(exitWithError);
