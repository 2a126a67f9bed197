import Sqlite from 'better-sqlite3';

/** Tells whether SQLite refused a lock because another connection holds it. */
export function isBusyError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';
}
