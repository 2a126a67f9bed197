import Sqlite from 'better-sqlite3';

const ENTRIES_PER_PROGRESS_REPORT = 1000;

/**
 * A map in a temporary SQLite file, for records that refer to each other in any order and need not fit
 * in memory. SQLite deletes the file on `close`, and also if the process is killed.
 */
export class StagingTable<Value extends object> {
  private readonly connection = new Sqlite('').exec(`
    PRAGMA journal_mode = OFF;
    CREATE TABLE entries (key TEXT NOT NULL UNIQUE, value BLOB NOT NULL);
    BEGIN;
  `);
  private readonly upsertValue = this.connection.prepare<[string, string]>(
    `INSERT INTO entries VALUES (?, jsonb(?))
     ON CONFLICT (key) DO UPDATE SET value = jsonb_patch(value, excluded.value)`,
  );
  private readonly selectValue = this.connection
    .prepare<[string], string>('SELECT json(value) FROM entries WHERE key = ?')
    .pluck();

  /** Applies `patch` as a JSON merge patch: objects merge, undefined keeps a property and null removes it. */
  mergeValue(key: string, patch: Value): void {
    this.upsertValue.run(key, JSON.stringify(patch));
  }

  findValue(key: string): Value | undefined {
    const json = this.selectValue.get(key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  /** Yields the entries in the order in which their keys first occurred. */
  *readEntries(onProgress: (ratio: number) => void): Generator<[string, Value]> {
    const entryCount = Number(this.connection.prepare('SELECT count(*) FROM entries').pluck().get());
    const selectEntries = this.connection
      .prepare<[], [number, string, string]>('SELECT rowid, key, json(value) FROM entries ORDER BY rowid')
      .raw();
    for (const [rowId, key, value] of selectEntries.iterate()) {
      yield [key, JSON.parse(value) as Value];
      if (rowId % ENTRIES_PER_PROGRESS_REPORT === 0 || rowId === entryCount) onProgress(rowId / entryCount);
    }
  }

  close(): void {
    this.connection.close();
  }
}
