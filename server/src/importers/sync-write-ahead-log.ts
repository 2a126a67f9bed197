import { closeSync, fdatasyncSync, openSync, realpathSync } from 'node:fs';
import type { Database } from '../db/databases';

/**
 * Writes what the open transaction has logged to the disk. Left to the commit, the whole log would occupy
 * the disk at once, and the commit of every order would wait for it.
 */
export function syncWriteAheadLog(database: Database): void {
  // SQLite holds no lock on the log file, so closing a second descriptor releases none.
  const descriptor = openSync(`${realpathSync(database.$client.name)}-wal`, 'r+');
  try {
    fdatasyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
