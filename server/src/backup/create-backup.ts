import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database, Databases } from '../db/databases';
import { getDataPaths, OWNER_ONLY_MODE } from '../paths';

/** Written last, so that a backup without it is known to be incomplete. */
export const COMPLETION_MARKER_NAME = 'backup-complete';

/** Copies all pages in one step, because SQLite restarts a stepwise backup after each write by the server. */
async function copyDatabase(database: Database, destinationPath: string): Promise<void> {
  await database.$client.backup(destinationPath, { progress: () => Number.MAX_SAFE_INTEGER });
}

async function copyMedia(sourceDirectory: string, destinationDirectory: string): Promise<void> {
  await mkdir(destinationDirectory);
  const fileNames = existsSync(sourceDirectory) ? await readdir(sourceDirectory) : [];
  // A hidden file is an upload in progress, which the server may rename at any moment.
  for (const fileName of fileNames.filter((name) => !name.startsWith('.'))) {
    await copyFile(path.join(sourceDirectory, fileName), path.join(destinationDirectory, fileName));
  }
}

/** Copies a snapshot of each database, and the media, to `backupDirectory`. The server can keep running. */
export async function createBackup(
  databases: Databases,
  dataDirectory: string,
  backupDirectory: string,
): Promise<void> {
  await mkdir(backupDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  const existingNames = await readdir(backupDirectory);
  if (existingNames.length > 0) throw new Error(`The backup directory ${backupDirectory} is not empty`);

  const source = getDataPaths(dataDirectory);
  const backup = getDataPaths(backupDirectory);
  // Orders refer to products and products to images, so each copy holds all that the one before it needs.
  await copyDatabase(databases.commerce, backup.commerceDatabase);
  await copyDatabase(databases.catalog, backup.catalogDatabase);
  await copyMedia(source.mediaDirectory, backup.mediaDirectory);
  await writeFile(path.join(backupDirectory, COMPLETION_MARKER_NAME), '');
}
