import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { getDataPaths, MIGRATIONS_DIRECTORY, OWNER_ONLY_MODE } from '../paths';

const CATALOG_PAGE_CACHE_KIB = 4096;

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export type Databases = {
  commerce: Database;
  catalog: Database;
  close: () => void;
};

/** Opens both databases in `dataDirectory`, creating and migrating them as needed. */
export function openDatabases(dataDirectory: string): Databases {
  mkdirSync(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const paths = getDataPaths(dataDirectory);
  const commerce = openDatabase(paths.commerceDatabase, path.join(MIGRATIONS_DIRECTORY, 'commerce'));
  const catalog = openDatabase(paths.catalogDatabase, path.join(MIGRATIONS_DIRECTORY, 'catalog'));

  // Search caches product rows itself, and the operating system caches the file.
  catalog.$client.pragma(`cache_size = -${CATALOG_PAGE_CACHE_KIB}`);

  function close(): void {
    commerce.$client.close();
    catalog.$client.close();
  }

  return { commerce, catalog, close };
}

function openDatabase(filePath: string, migrationsDirectory: string): Database {
  const connection = new Sqlite(filePath);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  const database = drizzle(connection);
  migrate(database, { migrationsFolder: migrationsDirectory });
  return database;
}
