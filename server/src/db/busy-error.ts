import Sqlite from 'better-sqlite3';

/** Tells whether SQLite refused a lock because another connection holds it, under any extended code. */
export function isBusyError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
}
