import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { isBusyError } from '../db/busy-error';
import { getDataPaths, OWNER_ONLY_MODE } from '../paths';
import { COMPLETION_MARKER_NAME } from './create-backup';
import { reserveOrderSequences } from './reserve-order-sequences';

function listDatabasePaths(directory: string): string[] {
  const { commerceDatabase, catalogDatabase } = getDataPaths(directory);
  return [commerceDatabase, catalogDatabase];
}

function listExistingDataPaths(directory: string): string[] {
  const { mediaDirectory, thumbnailDirectory } = getDataPaths(directory);
  const databaseFiles = listDatabasePaths(directory).flatMap((file) => [file, `${file}-wal`, `${file}-shm`]);
  return [...databaseFiles, mediaDirectory, thumbnailDirectory].filter(existsSync);
}

/** In WAL mode, an exclusive lock is refused while any other connection has the database open. */
function isDatabaseInUse(databasePath: string): boolean {
  if (!existsSync(databasePath)) return false;
  const connection = new Sqlite(databasePath, { timeout: 0 });
  try {
    connection.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
    return false;
  } catch (error) {
    // Any other error means a damaged database, which is what a restore replaces.
    return isBusyError(error);
  } finally {
    connection.close();
  }
}

function isDatabaseIntact(databasePath: string): boolean {
  const connection = new Sqlite(databasePath);
  try {
    const isEmpty = connection.pragma('page_count', { simple: true }) === 0;
    return !isEmpty && connection.pragma('quick_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    connection.close();
  }
}

async function moveData(sourceDirectory: string, destinationDirectory: string): Promise<void> {
  for (const sourcePath of listExistingDataPaths(sourceDirectory)) {
    await rename(sourcePath, path.join(destinationDirectory, path.basename(sourcePath)));
  }
}

async function archiveCurrentData(dataDirectory: string): Promise<string | null> {
  if (listExistingDataPaths(dataDirectory).length === 0) return null;
  const archiveDirectory = await mkdtemp(path.join(dataDirectory, 'before-restore-'));
  await moveData(dataDirectory, archiveDirectory);
  return archiveDirectory;
}

/** Replaces the data with a verified copy of the backup. Returns the directory of the replaced data, if any. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<string | null> {
  if (!existsSync(path.join(backupDirectory, COMPLETION_MARKER_NAME))) {
    throw new Error(`${backupDirectory} is not a complete backup: ${COMPLETION_MARKER_NAME} is missing`);
  }
  if (listDatabasePaths(dataDirectory).some(isDatabaseInUse)) {
    throw new Error(`The data in ${dataDirectory} is in use. Stop the server and any import first`);
  }

  await mkdir(dataDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const stagingDirectory = await mkdtemp(path.join(dataDirectory, 'restoring-'));
  try {
    await cp(backupDirectory, stagingDirectory, { recursive: true, dereference: true });
    const damagedPath = listDatabasePaths(stagingDirectory).find((file) => !isDatabaseIntact(file));
    if (damagedPath)
      throw new Error(`${path.basename(damagedPath)} in ${backupDirectory} is missing or damaged`);

    reserveOrderSequences(stagingDirectory, dataDirectory);
    const archiveDirectory = await archiveCurrentData(dataDirectory);
    await moveData(stagingDirectory, dataDirectory);
    return archiveDirectory;
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
