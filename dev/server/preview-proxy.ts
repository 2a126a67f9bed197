import { parseArgs } from 'node:util';

import cors from 'cors';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { exitWithError } from '@/server/src/exit-with-error';

import { DEFAULT_API_PORT, LOOPBACK_HOST, PREVIEW_ORIGIN_PATTERN } from './addresses';
import { startListener } from './listener';

/** Lets the browser preview call a production server, which sends no CORS headers. */
async function startPreviewProxy(): Promise<void> {
  const { values } = parseArgs({
    options: {
      target: { type: 'string', default: '' },
      port: { type: 'string', default: String(DEFAULT_API_PORT) },
    },
  });
  if (!URL.canParse(values.target)) {
    throw new Error(`Invalid option: target=${values.target}, expected the URL of a server`);
  }
  const app = express();
  app.use(cors({ origin: PREVIEW_ORIGIN_PATTERN }));
  app.use(createProxyMiddleware({ target: values.target, changeOrigin: true }));

  const { server, port } = await startListener(LOOPBACK_HOST, Number(values.port));
  server.on('request', app);
  console.log(`Forwarding http://${LOOPBACK_HOST}:${port} to ${values.target}`);
}

startPreviewProxy().catch(exitWithError);
