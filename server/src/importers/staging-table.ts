import Sqlite from 'better-sqlite3';

const MAX_BUFFERED_VALUE_COUNT = 200;
const ROWS_PER_PROGRESS_REPORT = 1000;

const SELECT_ALL_BATCHES = `
  SELECT key, batch.json FROM batches AS first_batch JOIN batches AS batch USING (key)
  WHERE first_batch.rowid = (SELECT min(rowid) FROM batches WHERE key = first_batch.key)
  ORDER BY first_batch.rowid, batch.rowid`;

type Entry<Value> = { key: string; values: Value[] };

/**
 * A multimap in a temporary SQLite file, for records that refer to each other in any order and need not
 * fit in memory. SQLite deletes the file on `close`, and also if the process is killed.
 */
export class StagingTable<Value> {
  private readonly connection = new Sqlite('').exec(`
    CREATE TABLE batches (key TEXT NOT NULL, json TEXT NOT NULL);
    CREATE INDEX batches_key ON batches (key);
    BEGIN;
  `);
  private readonly insertBatch = this.connection.prepare('INSERT INTO batches VALUES (?, ?)');
  private readonly selectBatches = this.connection
    .prepare<[string], string>('SELECT json FROM batches WHERE key = ? ORDER BY rowid')
    .pluck();
  /** The latest values. Those of one key, which usually follow each other, are written as one row. */
  private buffer = new Map<string, Value[]>();
  private bufferedValueCount = 0;
  private rowCount = 0;

  addValue(key: string, value: Value): void {
    const values = this.buffer.get(key);
    if (values) values.push(value);
    else this.buffer.set(key, [value]);
    this.bufferedValueCount += 1;
    if (this.bufferedValueCount === MAX_BUFFERED_VALUE_COUNT) this.flushBuffer();
  }

  /** Returns the values of `key` in the order in which they were added. */
  findValues(key: string): Value[] {
    this.flushBuffer();
    const values: Value[] = [];
    for (const json of this.selectBatches.all(key)) values.push(...JSON.parse(json));
    return values;
  }

  /** Yields the entries in the order in which their keys first occurred. */
  *readEntries(onProgress: (ratio: number) => void): Generator<Entry<Value>> {
    this.flushBuffer();
    const selectAll = this.connection.prepare<[], [string, string]>(SELECT_ALL_BATCHES).raw();
    let entry: Entry<Value> | undefined;
    let readRowCount = 0;
    for (const [key, json] of selectAll.iterate()) {
      if (entry?.key !== key) {
        if (entry) yield entry;
        entry = { key, values: [] };
      }
      entry.values.push(...JSON.parse(json));
      readRowCount += 1;
      if (readRowCount % ROWS_PER_PROGRESS_REPORT === 0 || readRowCount === this.rowCount) {
        onProgress(readRowCount / this.rowCount);
      }
    }
    if (entry) yield entry;
  }

  close(): void {
    this.connection.close();
  }

  private flushBuffer(): void {
    if (this.bufferedValueCount === 0) return;
    for (const [key, values] of this.buffer) this.insertBatch.run(key, JSON.stringify(values));
    this.rowCount += this.buffer.size;
    this.buffer = new Map();
    this.bufferedValueCount = 0;
  }
}
