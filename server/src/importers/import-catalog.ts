import { basename } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { createCalendarDateFormatter } from '@/domain/calendar-date';
import { type Clock, systemClock } from '@/domain/clock';
import { isBusyError } from '../db/busy-error';
import type { Database } from '../db/databases';
import { rebuildSearchIndex } from '../search/rebuild-search-index';
import { readEtimRelease } from './bmecat/etim-release';
import { CatalogWriter } from './catalog-writer';
import { ImportError, quoteValue } from './import-error';
import { normalizeLanguageCode } from './language-code';
import { ProductGroupStore } from './product-group-store';
import type { OutcomeCounts } from './product-outcomes';
import { listMetalUsage, type MetalUsage } from './product-store';
import { readSources, SUPPORTED_FORMATS } from './read-sources';
import type { ReaderContext } from './reader-context';
import { withSourceFiles } from './source-file';

export const DEFAULT_IMPORT_LANGUAGE = 'de';
const INDEX_STEP = 'Building the search index';

export type ImportOptions = {
  filePaths: string[];
  /** Discontinues the products that the files do not mention. */
  replace?: boolean;
  /** Imports although the files look incomplete or damaged by a spreadsheet. */
  force?: boolean;
  /** Reports the result and changes nothing. */
  dryRun?: boolean;
  /** ISO 639 code of the preferred language of texts. */
  language?: string;
  /** Path of the ETIM release that labels feature codes. */
  etimPath?: string;
  clock?: Clock;
  timeZone?: string;
  onProgress?: ReaderContext['reportProgress'];
};

export type ImportReport = OutcomeCounts & {
  /** What the files hold and the catalog does not take, by kind. */
  skippedCounts: Record<string, number>;
  /** The metals that products on sale need a quotation for. */
  metals: MetalUsage[];
};

/** SQLite's write lock is the import lock, so the operating system releases it if the process is killed. */
function beginImport(connection: Sqlite.Database): void {
  const busyTimeoutMs = Number(connection.pragma('busy_timeout', { simple: true }));
  connection.pragma('busy_timeout = 0');
  try {
    connection.exec('BEGIN IMMEDIATE');
  } catch (error) {
    if (!isBusyError(error)) throw error;
    throw new ImportError('Another import is running. Try again when it has finished');
  } finally {
    connection.pragma(`busy_timeout = ${busyTimeoutMs}`);
  }
}

function parseLanguageOption(code: string): string {
  const language = normalizeLanguageCode(code);
  if (!language)
    throw new ImportError(`--language expects a code such as de or eng, not ${quoteValue(code)}`);
  return language;
}

async function writeCatalog(database: Database, options: ImportOptions): Promise<ImportReport> {
  const { replace = false, force = false, clock = systemClock, timeZone = 'UTC' } = options;
  const skippedCounts: ImportReport['skippedCounts'] = {};
  const context: ReaderContext = {
    language: parseLanguageOption(options.language ?? DEFAULT_IMPORT_LANGUAGE),
    today: createCalendarDateFormatter(timeZone)(clock.now()),
    etim: options.etimPath ? await readEtimRelease(options.etimPath) : null,
    productGroups: new ProductGroupStore(database),
    requiresCompleteFiles: replace && !force,
    countSkipped(kind, count = 1) {
      if (count > 0) skippedCounts[kind] = (skippedCounts[kind] ?? 0) + count;
    },
    reportProgress: (progress) => options.onProgress?.(progress),
  };

  const writer = new CatalogWriter(database, { replace, force, countSkipped: context.countSkipped });
  await withSourceFiles(options.filePaths, async (files) => {
    const sources = readSources(files, context);
    if (sources.length === 0) {
      const fileName = options.filePaths.map((filePath) => basename(filePath)).join(', ');
      throw new ImportError(`The archive holds no file in ${SUPPORTED_FORMATS}`, { fileName });
    }
    for (const records of sources) await writer.writeRecords(records);
  });
  return { ...writer.finishCatalog(), skippedCounts, metals: listMetalUsage(database) };
}

/**
 * Imports the files in one transaction, and throws an ImportError if it refuses them. Other connections
 * see the old catalog until the commit. Nothing else may use `database` while the import runs.
 */
export async function importCatalog(database: Database, options: ImportOptions): Promise<ImportReport> {
  const connection = database.$client;
  beginImport(connection);
  try {
    const report = await writeCatalog(database, options);
    if (options.dryRun) return report;

    options.onProgress?.({ step: INDEX_STEP, ratio: 0 });
    rebuildSearchIndex(connection);
    connection.exec('COMMIT');
    // Not TRUNCATE: freeing the log's blocks stalls the disk for orders, and the next import reuses them.
    connection.pragma('wal_checkpoint(RESTART)');
    options.onProgress?.({ step: INDEX_STEP, ratio: 1 });
    return report;
  } finally {
    if (connection.inTransaction) connection.exec('ROLLBACK');
  }
}
