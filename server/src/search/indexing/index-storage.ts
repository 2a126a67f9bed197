import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import type Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { searchIndexSections as sections } from '../../db/schema/search-index';
import type { SearchIndex } from './search-index';

/** Increase it whenever the normalizer or a type within `SearchIndex` changes. */
const FORMAT_VERSION = 1;

export class IndexStorage {
  private readonly database: BetterSQLite3Database;
  private readonly buildIdQuery;

  constructor(connection: Sqlite.Database) {
    this.database = drizzle(connection);
    this.buildIdQuery = this.database
      .select({ buildId: sections.buildId })
      .from(sections)
      .where(eq(sections.formatVersion, FORMAT_VERSION))
      .prepare();
  }

  /** Returns undefined if no index is stored in the current format. */
  findBuildId(): string | undefined {
    return this.buildIdQuery.get()?.buildId;
  }

  writeIndex(index: SearchIndex): void {
    const buildId = randomUUID();
    this.database.delete(sections).run();
    for (const [name, section] of Object.entries(index)) {
      const row = { name, buildId, formatVersion: FORMAT_VERSION, data: serialize(section) };
      this.database.insert(sections).values(row).run();
    }
  }

  /** Call it within a transaction, so that all sections come from one import. */
  readIndex(): SearchIndex {
    return {
      products: this.readSection('products'),
      text: this.readSection('text'),
      facets: this.readSection('facets'),
      prices: this.readSection('prices'),
    };
  }

  private readSection<Name extends keyof SearchIndex>(name: Name): SearchIndex[Name] {
    const row = this.database
      .select({ data: sections.data })
      .from(sections)
      .where(eq(sections.name, name))
      .get();
    if (!row) throw new Error(`Search index section is missing: name=${name}`);
    return deserialize(row.data);
  }
}
