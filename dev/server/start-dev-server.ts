import { refreshDatedRecords } from '../seed/refresh-dated-records';
import { readApiKey, readSeedState } from '../seed/seed-files';
import { ALL_INTERFACES_HOST, getLanAddress } from './addresses';
import { createAdjustableClock } from './adjustable-clock';
import { createApiClient } from './api-client';
import { createDevApp } from './create-dev-app';
import { startErpStandIn } from './erp-stand-in';
import { startListener } from './listener';
import { startLoopbackApi } from './loopback-api';
import { getPageSettings } from './supplier-pages';

type DevServerOptions = { dataDirectory: string; host: string; port: number; isErpEnabled: boolean };

type DevServer = { origin: string; port: number; close: () => Promise<void> };

/** Serves a seeded `dataDirectory`. */
export async function startDevServer({
  dataDirectory,
  host,
  port,
  isErpEnabled,
}: DevServerOptions): Promise<DevServer> {
  // Listening comes first, because the API's page URLs contain the port.
  const listener = await startListener(host, port);
  const origin = `http://${host === ALL_INTERFACES_HOST ? getLanAddress() : host}:${listener.port}`;

  const clock = createAdjustableClock();
  const api = await startLoopbackApi({ dataDirectory, clock, environment: getPageSettings(origin) });
  const erp = createApiClient(api.baseUrl, readApiKey(dataDirectory));
  listener.server.on('request', createDevApp({ apiApp: api.app, dataDirectory, clock, erp }));

  await refreshDatedRecords(dataDirectory, erp, clock.now());
  const { orderFeedCursor } = readSeedState(dataDirectory);
  const stopErpStandIn = isErpEnabled ? startErpStandIn(erp, clock, orderFeedCursor) : undefined;

  async function close(): Promise<void> {
    await stopErpStandIn?.();
    await listener.close();
    await api.close();
  }

  return { origin, port: listener.port, close };
}
