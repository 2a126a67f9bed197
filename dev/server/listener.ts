import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

type Listener = { server: Server; port: number; close: () => Promise<void> };

/** Starts an HTTP server without a request handler. `port` 0 selects a free port. */
export async function startListener(host: string, port: number): Promise<Listener> {
  // An idle timeout would reset connections that a busy test process is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 });
  await once(server.listen(port, host), 'listening');

  async function close(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return { server, port: (server.address() as AddressInfo).port, close };
}
