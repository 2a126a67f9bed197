import express from 'express';

import { LOOPBACK_HOST } from './addresses';
import { createApiClient } from './api-client';
import { createFaultRouter, type Faults } from './faults';
import { startListener } from './listener';

const CLIENT_TIMEOUT_MS = 100;

let listener: Awaited<ReturnType<typeof startListener>>;

beforeEach(async () => {
  listener = await startListener(LOOPBACK_HOST, 0);
});

afterEach(() => listener.close());

async function serveWithFaults(faults: Partial<Faults>) {
  const handledPaths: string[] = [];
  const app = express().use(createFaultRouter(), (request, response) => {
    handledPaths.push(request.path);
    response.json({});
  });
  listener.server.on('request', app);
  const client = createApiClient(`http://${LOOPBACK_HOST}:${listener.port}`);
  await client.put('/dev/faults', faults);
  return { client, handledPaths };
}

describe('fault switches', () => {
  it.each([
    ['unauthorized', 401],
    ['serverError', 500],
  ] as const)('answers mode %s with status %i', async (mode, status) => {
    const { client } = await serveWithFaults({ mode });

    await expect(client.get('/orders')).rejects.toMatchObject({ status });
  });

  it('resets the connection before the request is handled in mode offline', async () => {
    const { client, handledPaths } = await serveWithFaults({ mode: 'offline' });

    await expect(client.get('/orders')).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(handledPaths).toEqual([]);
  });

  it('resets the connection after the request is handled in mode dropResponse', async () => {
    const { client, handledPaths } = await serveWithFaults({ mode: 'dropResponse' });

    await expect(client.get('/orders')).rejects.toMatchObject({ code: 'ECONNRESET' });
    expect(handledPaths).toEqual(['/orders']);
  });

  it.each([{ mode: 'hang' }, { delayMs: 500 }] as const)(
    'makes the client time out with %o',
    async (faults) => {
      const { client } = await serveWithFaults(faults);

      await expect(client.get('/orders', { timeout: CLIENT_TIMEOUT_MS })).rejects.toMatchObject({
        code: 'ECONNABORTED',
      });
    },
  );

  it('ignores paths outside pathPrefix', async () => {
    const { client } = await serveWithFaults({ mode: 'serverError', pathPrefix: '/orders' });

    const response = await client.get('/quotes');

    expect(response.status).toBe(200);
  });

  it('keeps the control route reachable in mode offline', async () => {
    const { client } = await serveWithFaults({ mode: 'offline' });

    const response = await client.get('/dev/faults');

    expect(response.data).toEqual({ delayMs: 0, mode: 'offline' });
  });
});
