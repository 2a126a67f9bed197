import { Presets, SingleBar } from 'cli-progress';
import type { Command } from 'commander';
import type { Databases } from '../db/databases';
import { metalQuotations } from '../db/schema/prices';
import { formatReport } from '../importers/format-report';
import {
  DEFAULT_IMPORT_LANGUAGE,
  importCatalog,
  type ImportOptions,
  type ImportReport,
} from '../importers/import-catalog';
import type { ImportProgress } from '../importers/reader-context';
import { runWithDatabases } from './run-with-databases';

const PERCENT_TOTAL = 100;
const PROGRESS_LOG_INTERVAL_MS = 10_000;
/** Holds the barcode index, which an import writes in random order. */
const PAGE_CACHE_KIB = 32 * 1024;

type CommandOptions = Pick<ImportOptions, 'replace' | 'force' | 'dryRun' | 'language'> & { etim?: string };

/** Draws one bar per step on stderr. Without a terminal, it writes a line at intervals instead. */
async function importWithProgressBar(databases: Databases, options: ImportOptions): Promise<ImportReport> {
  const bar = new SingleBar(
    { format: '{bar} {percentage}% {step}', noTTYOutput: true, notTTYSchedule: PROGRESS_LOG_INTERVAL_MS },
    Presets.shades_classic,
  );
  let currentStep: string | undefined;

  function drawProgress({ step, ratio }: ImportProgress): void {
    if (step !== currentStep) {
      bar.stop();
      bar.start(PERCENT_TOTAL, 0, { step });
      currentStep = step;
    }
    bar.update(Math.floor(ratio * PERCENT_TOTAL));
  }

  try {
    return await importCatalog(databases.catalog, { ...options, onProgress: drawProgress });
  } finally {
    bar.stop();
  }
}

async function runImport(databases: Databases, options: ImportOptions): Promise<void> {
  databases.catalog.$client.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  const report = await importWithProgressBar(databases, options);
  const quotations = databases.commerce.select().from(metalQuotations).all();
  const quotedMetalCodes = quotations.map(({ metalCode }) => metalCode);
  console.log(options.dryRun ? 'Dry run: the catalog is unchanged.' : 'The catalog is imported.');
  console.log(formatReport(report, quotedMetalCodes));
}

export function registerImportCatalog(program: Command): void {
  program
    .command('import-catalog')
    .description('add and update products, all or nothing')
    .argument('<files...>', 'CSV, DATANORM or BMEcat files, also as .gz or .zip')
    .option('--replace', 'also discontinue the products that the files do not mention')
    .option('--force', 'import although the files look incomplete')
    .option('--dry-run', 'print the report and change nothing')
    .option('--language <code>', 'preferred language of BMEcat texts', DEFAULT_IMPORT_LANGUAGE)
    .option('--etim <zip>', 'ETIM release in CSV format, which labels the features of BMEcat files')
    .action((filePaths: string[], { etim, ...options }: CommandOptions) =>
      runWithDatabases((databases, { timeZone }) =>
        runImport(databases, { ...options, filePaths, timeZone, etimPath: etim }),
      ),
    );
}
