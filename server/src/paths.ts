import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ are both one directory below the package root.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WORKBOOK_WORKER_PATH = fileURLToPath(new URL('../dist/workbook-worker.js', import.meta.url));

/** The mode of a directory that holds data or a backup. */
export const OWNER_ONLY_MODE = 0o700;

type DataPaths = {
  commerceDatabase: string;
  catalogDatabase: string;
  mediaDirectory: string;
  /** A cache that can be deleted at any time. */
  thumbnailDirectory: string;
};

export function getDataPaths(dataDirectory: string): DataPaths {
  return {
    commerceDatabase: path.join(dataDirectory, 'commerce.db'),
    catalogDatabase: path.join(dataDirectory, 'catalog.db'),
    mediaDirectory: path.join(dataDirectory, 'media'),
    thumbnailDirectory: path.join(dataDirectory, 'thumbnails'),
  };
}
