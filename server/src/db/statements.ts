import { getTableColumns, type InferModelFromColumns, lte, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './databases';

/** `IN` over a placeholder that holds a JSON array, so that one prepared statement fits any length. */
export function isInJsonArray(column: SQLiteColumn, placeholderName: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}

/**
 * Returns a function that builds a row from the `values()` of a statement that selects `columns`.
 * It is for wide rows in long lists, where the generic mapping of Drizzle's `all()` doubles the cost.
 */
export function createRowDecoder<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
): (values: unknown[]) => InferModelFromColumns<Columns> {
  const fields = Object.entries(columns).map(([key, column], index) => ({ key, column, index }));
  const nullRow = Object.fromEntries(fields.map(({ key }) => [key, null]));
  return (values) => {
    const row: Record<string, unknown> = { ...nullRow };
    for (const { key, column, index } of fields) {
      if (values[index] !== null) row[key] = column.mapFromDriverValue(values[index]);
    }
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- the driver's values have no types
    return row as InferModelFromColumns<Columns>;
  };
}

/** Prepares an `INSERT` of every column of `table` and returns a function that inserts one row. */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const columns = Object.entries(getTableColumns(table));
  const placeholders = columns.map(([key]) => [key, sql.placeholder(key)]);
  const values: SQLiteInsertValue<Table> = Object.fromEntries(placeholders);
  const statement = database.$client.prepare(database.insert(table).values(values).toSQL().sql);
  return (row: Record<string, unknown>) => {
    statement.run(
      columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
    );
  };
}

/** Deletes all but the newest `rowCount` rows of a table whose ids are consecutive. */
export function retainNewestRows(
  database: Database,
  table: SQLiteTable & { id: SQLiteColumn },
  rowCount: number,
): void {
  const lastObsoleteId = sql`(select max(${table.id}) from ${table}) - ${rowCount}`;
  database.delete(table).where(lte(table.id, lastObsoleteId)).run();
}

/** Takes the write lock first, so that a write by another process cannot invalidate what `work` reads. */
export function runInTransaction<Result>(database: Database, work: () => Result): Result {
  return database.$client.transaction(work).immediate();
}
