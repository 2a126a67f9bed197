import Sqlite from 'better-sqlite3';
import { openDatabases } from '../db/databases';
import { reservedOrderSequences } from '../db/schema/orders';
import { getDataPaths } from '../paths';

/** Covers orders of which no record is left, as after the loss of the disk. */
const SKIPPED_SEQUENCE_COUNT = 100_000;

const LAST_SEQUENCE_QUERIES = [
  'select max(sequence) from orders',
  'select max(last_sequence) from reserved_order_sequences',
];

/** Returns 0 if the database is missing or damaged, or if its schema lacks the table. */
function readSequence(dataDirectory: string, query: string): number {
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(getDataPaths(dataDirectory).commerceDatabase, { fileMustExist: true });
    return Number(connection.prepare(query).pluck().get());
  } catch {
    return 0;
  } finally {
    connection?.close();
  }
}

/** Makes the restored data continue above the order numbers that the ERP may already hold. */
export function reserveOrderSequences(restoredDirectory: string, replacedDirectory: string): void {
  const knownSequences = [restoredDirectory, replacedDirectory].flatMap((directory) =>
    LAST_SEQUENCE_QUERIES.map((query) => readSequence(directory, query)),
  );
  const lastSequence = Math.max(...knownSequences) + SKIPPED_SEQUENCE_COUNT;
  const databases = openDatabases(restoredDirectory);
  try {
    databases.commerce.insert(reservedOrderSequences).values({ lastSequence }).run();
  } finally {
    databases.close();
  }
}
