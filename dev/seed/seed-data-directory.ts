import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { openDatabases } from '@/server/src/db/databases';
import { importCatalog } from '@/server/src/importers/import-catalog';
import { ApiKeyService } from '@/server/src/modules/api-keys/service';

import { createAdjustableClock } from '../server/adjustable-clock';
import { startLoopbackApi } from '../server/loopback-api';
import { readOrderFeed } from '../server/order-feed';
import type { Article } from './catalog/article';
import { COMMON_ARTICLES } from './catalog/common-articles';
import { generateCatalog } from './catalog/generate-catalog';
import { writeCatalogCsv } from './catalog/write-catalog-csv';
import { putBranches } from './commerce/branches';
import { putCustomers } from './commerce/customers';
import { getCalendarDate } from './commerce/dates';
import { putOffers } from './commerce/offers';
import { createOrderHistory } from './commerce/order-history';
import { putPrices } from './commerce/prices';
import { createQuotes } from './commerce/quotes';
import { createSeedContext, type SeedContext } from './commerce/seed-context';
import { putStock } from './commerce/stock';
import { createWatchLists } from './commerce/watch-lists';
import { writeApiKey, writeSeedState } from './seed-files';
import type { SeedSize } from './seed-size';

/** Holds the catalog's CSV files while the seed runs. If it outlives the process, the seed was interrupted. */
const WORK_DIRECTORY_NAME = 'dev-seed-in-progress';

function prepareDataDirectory(dataDirectory: string): void {
  const workDirectory = path.join(dataDirectory, WORK_DIRECTORY_NAME);
  if (existsSync(workDirectory)) {
    rmSync(dataDirectory, { recursive: true });
  }
  if (existsSync(dataDirectory) && readdirSync(dataDirectory).length > 0) {
    throw new Error(`Cannot seed a directory that is not empty: dataDirectory=${dataDirectory}`);
  }
  mkdirSync(workDirectory, { recursive: true });
}

/** Opens its own connections, because an import cannot share one with the running API. */
async function importArticles(dataDirectory: string, articles: Article[]): Promise<void> {
  const filePaths = writeCatalogCsv(articles, path.join(dataDirectory, WORK_DIRECTORY_NAME));
  const databases = openDatabases(dataDirectory);
  await importCatalog(databases.catalog, { filePaths }).finally(databases.close);
}

async function createCommerceData(context: SeedContext, size: SeedSize): Promise<void> {
  await putBranches(context.erp);
  await putCustomers(context.erp);
  await putPrices(context.erp);
  await putOffers(context.erp, context.now);
  await createQuotes(context);
  await createOrderHistory(context);
  if (size !== 'small') {
    await createWatchLists(context);
  }
}

/** Fills an empty `dataDirectory` through the importer and the HTTP API, as an ERP and its users would. */
export async function seedDataDirectory(dataDirectory: string, size: SeedSize): Promise<void> {
  prepareDataDirectory(dataDirectory);
  // The history is ordered from an earlier catalog, in which nothing is discontinued yet.
  await importArticles(
    dataDirectory,
    COMMON_ARTICLES.map((article) => ({ ...article, successorArticleNumber: null })),
  );

  const clock = createAdjustableClock();
  const api = await startLoopbackApi({ dataDirectory, clock });
  try {
    const apiKey = new ApiKeyService(api.databases.commerce).createKey('development');
    const context = createSeedContext(api.baseUrl, apiKey, clock);
    await createCommerceData(context, size);
    const { cursor } = await readOrderFeed(context.erp);
    const articles = generateCatalog(size);
    await importArticles(dataDirectory, articles);
    await putStock(context.erp, articles);
    writeApiKey(dataDirectory, apiKey);
    writeSeedState(dataDirectory, { orderFeedCursor: cursor, referenceDate: getCalendarDate(context.now) });
  } finally {
    await api.close();
  }
  rmSync(path.join(dataDirectory, WORK_DIRECTORY_NAME), { recursive: true });
}
