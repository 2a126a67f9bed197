import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { describe, expect, it } from 'vitest';
import { COMPLETION_MARKER_NAME } from '../../src/backup/create-backup';
import { restoreBackup } from '../../src/backup/restore-backup';
import { PricingService } from '../../src/modules/pricing/service';
import { getDataPaths, MIGRATIONS_DIRECTORY } from '../../src/paths';
import { createUserClient, getBody, LOGIN } from '../support/builders';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { startTestServer } from '../support/test-server';

const RELEASED_ROWS = readFileSync(new URL('fixtures/commerce-1.0.0.sql', import.meta.url), 'utf8');

/** Applies only the first migration, which is the schema of version 1.0.0. */
function createReleasedDatabase(filePath: string, databaseName: string) {
  const migrationsFolder = createTemporaryDirectory();
  cpSync(path.join(MIGRATIONS_DIRECTORY, databaseName), migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(journalPath, JSON.stringify({ entries: entries.slice(0, 1) }));

  const connection = new Sqlite(filePath);
  migrate(drizzle(connection), { migrationsFolder });
  return connection;
}

function createReleasedDirectory() {
  const dataDirectory = createTemporaryDirectory();
  const { commerceDatabase, catalogDatabase } = getDataPaths(dataDirectory);
  createReleasedDatabase(commerceDatabase, 'commerce').exec(RELEASED_ROWS).close();
  createReleasedDatabase(catalogDatabase, 'catalog').close();
  return dataDirectory;
}

async function startUpgradedServer(dataDirectory = createReleasedDirectory()) {
  const server = await startTestServer({ DATA_DIRECTORY: dataDirectory });
  return { ...server, client: await createUserClient(server, LOGIN.customerNumber, LOGIN.username) };
}

describe('a data directory of version 1.0.0', () => {
  it('keeps its orders', async () => {
    const { client } = await startUpgradedServer();

    expect(await getBody(client, '/orders/order-250')).toMatchObject({
      number: 'SO-100250',
      lines: [{ name: 'Circuit breaker B16', totalCents: 284 }],
      statusHistory: [{ status: 'submitted' }],
    });
  });

  it("keeps each customer's discounts and article prices", async () => {
    const { databases, clock } = await startUpgradedServer();
    const pricing = new PricingService(databases.commerce, clock);

    const priceLists = [await pricing.loadPriceList('0815'), await pricing.loadPriceList('4711')];

    expect(priceLists).toMatchObject([
      {
        discountBasisPointsByGroup: new Map(Object.entries({ MCB: 3750, CABLE: 5000 })),
        pricesByArticleNumber: new Map([['0048210', { priceCents: 25_000, priceUnit: 100 }]]),
      },
      { discountBasisPointsByGroup: new Map([['MCB', 1000]]), pricesByArticleNumber: new Map() },
    ]);
  });

  it('has its orders found by search', async () => {
    const { client } = await startUpgradedServer();

    const { items } = await getBody(client, '/orders', { q: 'ärzte' });

    expect(items).toMatchObject([{ number: 'SO-100250' }, { number: 'SO-100001' }]);
  });

  it('has its orders found by search after a restore', async () => {
    const backupDirectory = createReleasedDirectory();
    writeFileSync(path.join(backupDirectory, COMPLETION_MARKER_NAME), '');
    const dataDirectory = createTemporaryDirectory();
    await restoreBackup(backupDirectory, dataDirectory);
    const { client } = await startUpgradedServer(dataDirectory);

    const { items } = await getBody(client, '/orders', { q: 'ärzte' });

    expect(items).toMatchObject([{ number: 'SO-100250' }, { number: 'SO-100001' }]);
  });
});
