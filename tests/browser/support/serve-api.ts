import { execFileSync, spawn } from 'node:child_process';

import { API_PORT } from './addresses';
import { createTemporaryDirectory } from './create-temporary-directory';

const dataOptions = ['--data-directory', createTemporaryDirectory('ferrule-browser-data-')];

execFileSync('npx', ['tsx', 'dev/seed/main.ts', ...dataOptions, '--size', 'small'], { stdio: 'inherit' });

spawn('npx', ['tsx', 'dev/server/main.ts', ...dataOptions, '--port', String(API_PORT), '--no-erp'], {
  stdio: 'inherit',
});
