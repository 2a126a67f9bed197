import { readdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createBackup } from '../../src/backup/create-backup';
import { restoreBackup } from '../../src/backup/restore-backup';
import {
  BREAKER,
  createOrder,
  createPng,
  createSession,
  getBody,
  startSeededServer,
} from '../support/builders';
import { runCli, startServerProcess } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { type Client, startTestServer } from '../support/test-server';

async function startServerWithBackup() {
  const server = await startSeededServer();
  const backupDirectory = createTemporaryDirectory();
  await createBackup(server.databases, server.config.dataDirectory, backupDirectory);
  return { ...server, dataDirectory: server.config.dataDirectory, backupDirectory };
}

/** Starts a server process on `dataDirectory` and returns a client that is signed in to it. */
async function createProcessClient(dataDirectory: string) {
  const server = await startServerProcess(dataDirectory);
  const { accessToken } = await createSession(server.guest);
  return server.createClient(accessToken);
}

async function createOrderIn(dataDirectory: string) {
  const { guest, createClient, databases } = await startTestServer({ DATA_DIRECTORY: dataDirectory });
  const { accessToken } = await createSession(guest);
  const order = await createOrder(createClient(accessToken));
  databases.close();
  return order;
}

async function createOrdersUntilAborted(client: Client, signal: AbortSignal) {
  while (!signal.aborted) await createOrder(client);
}

describe('create-backup and restore-backup', () => {
  it('restore the catalog and the media', async () => {
    const { config, erp } = await startSeededServer();
    await erp
      .put('/integration/media/breaker.png')
      .type('png')
      .send(await createPng(8))
      .expect(204);
    const backupDirectory = createTemporaryDirectory();
    const restoredDirectory = createTemporaryDirectory();

    runCli(config.dataDirectory, 'create-backup', backupDirectory);
    runCli(restoredDirectory, 'restore-backup', backupDirectory);

    const client = await createProcessClient(restoredDirectory);
    const product = await getBody(client, `/products/${BREAKER.articleNumber}`);
    expect(await client.get(product.imageUrls[0])).toHaveProperty('status', 200);
  });

  it('restore whole orders from a backup taken under write load', async () => {
    const { config, databases } = await startSeededServer();
    const client = await createProcessClient(config.dataDirectory);
    const backupDirectory = createTemporaryDirectory();
    const restoredDirectory = createTemporaryDirectory();
    const loadController = new AbortController();
    const load = Array.from({ length: 4 }, () => createOrdersUntilAborted(client, loadController.signal));
    const confirmedOrder = await createOrder(client);

    await createBackup(databases, config.dataDirectory, backupDirectory);
    loadController.abort();
    await Promise.all(load);
    await restoreBackup(backupDirectory, restoredDirectory);

    const restoredClient = await createProcessClient(restoredDirectory);
    const { items: latestOrders } = await getBody(restoredClient, '/orders');
    for (const { id } of [confirmedOrder, ...latestOrders]) {
      expect(await getBody(restoredClient, `/orders/${id}`)).toMatchObject({
        totalCents: 284,
        lines: [{ qty: 1 }],
      });
    }
  });
});

describe('createBackup', () => {
  it('refuses to overwrite an earlier backup', async () => {
    const { databases, dataDirectory, backupDirectory } = await startServerWithBackup();

    await expect(createBackup(databases, dataDirectory, backupDirectory)).rejects.toThrow('is not empty');
  });
});

describe('restoreBackup', () => {
  it('refuses while the server runs', async () => {
    const { dataDirectory, backupDirectory } = await startServerWithBackup();

    const result = runCli(dataDirectory, 'restore-backup', backupDirectory);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Stop the server') });
  });

  it('keeps the data that it replaces', async () => {
    const { client, databases, dataDirectory, backupDirectory } = await startServerWithBackup();
    const laterOrder = await createOrder(client);
    databases.close();

    const archiveDirectory = await restoreBackup(backupDirectory, dataDirectory);

    const archiveClient = await createProcessClient(String(archiveDirectory));
    expect(await archiveClient.get(`/orders/${laterOrder.id}`)).toHaveProperty('status', 200);
  });

  it('continues above the order numbers of the data that it replaces', async () => {
    const { client, databases, dataDirectory, backupDirectory } = await startServerWithBackup();
    await createOrder(client);
    databases.close();

    await restoreBackup(backupDirectory, dataDirectory);

    expect(await createOrderIn(dataDirectory)).toHaveProperty('number', 'SO-200002');
  });

  it('skips order numbers when the data that it replaces is damaged', async () => {
    const { databases, dataDirectory, backupDirectory } = await startServerWithBackup();
    databases.close();
    truncateSync(path.join(dataDirectory, 'commerce.db'), 10_000);

    await restoreBackup(backupDirectory, dataDirectory);

    expect(await createOrderIn(dataDirectory)).toHaveProperty('number', 'SO-200001');
  });

  it('continues above the order numbers that an earlier restore skipped', async () => {
    const { backupDirectory } = await startServerWithBackup();
    const dataDirectory = createTemporaryDirectory();
    await restoreBackup(backupDirectory, dataDirectory);

    await restoreBackup(backupDirectory, dataDirectory);

    expect(await createOrderIn(dataDirectory)).toHaveProperty('number', 'SO-300001');
  });

  it('refuses an interrupted backup', async () => {
    const { backupDirectory } = await startServerWithBackup();
    rmSync(path.join(backupDirectory, 'backup-complete'));

    await expect(restoreBackup(backupDirectory, createTemporaryDirectory())).rejects.toThrow(
      'is not a complete backup',
    );
  });

  it('refuses a damaged database and writes nothing', async () => {
    const { backupDirectory } = await startServerWithBackup();
    const restoredDirectory = createTemporaryDirectory();
    truncateSync(path.join(backupDirectory, 'commerce.db'), 10_000);

    await expect(restoreBackup(backupDirectory, restoredDirectory)).rejects.toThrow(
      /commerce\.db .* damaged/,
    );
    expect(readdirSync(restoredDirectory)).toEqual([]);
  });
});
