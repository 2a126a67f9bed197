import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { isBusyError } from '../../src/db/busy-error';

it.each([
  ['SQLITE_BUSY', true],
  ['SQLITE_BUSY_RECOVERY', true],
  ['SQLITE_CORRUPT', false],
])('isBusyError for %s returns %s', (code, expected) => {
  expect(isBusyError(new Sqlite.SqliteError('Statement failed', code))).toBe(expected);
});
