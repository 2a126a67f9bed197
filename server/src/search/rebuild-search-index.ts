import type Sqlite from 'better-sqlite3';
import { IndexStorage } from './indexing/index-storage';
import { readCategories, readProducts } from './indexing/read-catalog';
import { buildSearchIndex } from './indexing/search-index';

/** Replaces the stored index. Call it within the transaction that changed the catalog. */
export function rebuildSearchIndex(connection: Sqlite.Database): void {
  const index = buildSearchIndex(readProducts(connection), readCategories(connection));
  new IndexStorage(connection).writeIndex(index);
}
