import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './databases';

/** `IN` over a placeholder that holds a JSON array, so that one prepared statement fits any length. */
export function isInJsonArray(column: SQLiteColumn, placeholderName: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}

/** Prepares an `INSERT` of every column of `table` and returns a function that inserts one row. */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const placeholders = Object.keys(getTableColumns(table)).map((key) => [key, sql.placeholder(key)]);
  const values: SQLiteInsertValue<Table> = Object.fromEntries(placeholders);
  const statement = database.insert(table).values(values).prepare();
  return (row) => {
    statement.run(row);
  };
}

/** Takes the write lock first, so that a write by another process cannot invalidate what `work` reads. */
export function runInTransaction<Result>(database: Database, work: () => Result): Result {
  return database.$client.transaction(work).immediate();
}
