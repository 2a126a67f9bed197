import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import express from 'express';

import { API_PORT, API_URL, PREVIEW_PORT } from './addresses';
import { createTemporaryDirectory } from './create-temporary-directory';

const outputDirectory = createTemporaryDirectory('ferrule-browser-preview-');

// Metro caches the inlined EXPO_PUBLIC_API_URL under TMPDIR, so each address gets its own cache.
const cacheDirectory = path.resolve(`node_modules/.cache/browser-tests-${API_PORT}`);
mkdirSync(cacheDirectory, { recursive: true });

execFileSync('npx', ['expo', 'export', '--output-dir', outputDirectory], {
  cwd: 'dev/preview',
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: API_URL,
    TMPDIR: cacheDirectory,
  },
});

express()
  .use(express.static(outputDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(PREVIEW_PORT, '127.0.0.1');
