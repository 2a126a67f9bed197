import { randomUUID } from 'node:crypto';
import { Deserializer, Serializer } from 'node:v8';
import type Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { searchIndexSections as sections } from '../../db/schema/search-index';
import type { SearchIndex } from './search-index';

/** Increase it whenever the normalizer or a type within `SearchIndex` changes. */
const FORMAT_VERSION = 5;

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
      const row = { name, buildId, formatVersion: FORMAT_VERSION, data: serializeSection(section) };
      this.database.insert(sections).values(row).run();
    }
  }

  /** Call it within a transaction, so that all sections come from one import. */
  readIndex(): SearchIndex {
    return {
      text: this.readSection('text'),
      products: this.readSection('products'),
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
    const deserializer = new Deserializer(row.data);
    deserializer.readHeader();
    return deserializer.readValue();
  }
}

/** Not `v8.serialize`: it yields arrays that point into the BLOB, which would stay in memory beside its copies. */
function serializeSection(section: unknown): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(section);
  return serializer.releaseBuffer();
}
