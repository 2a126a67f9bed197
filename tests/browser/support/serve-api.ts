import { spawn } from 'node:child_process';

import { API_PORT } from './addresses';
import { createTemporaryDirectory } from './create-temporary-directory';

const serverOptions = [
  `--data-directory=${createTemporaryDirectory('ferrule-browser-data-')}`,
  `--size=${process.env.BROWSER_TEST_SEED_SIZE ?? 'small'}`,
  `--port=${API_PORT}`,
  '--no-erp',
];

spawn('npx', ['tsx', 'dev/server/main.ts', ...serverOptions], { stdio: 'inherit' });
