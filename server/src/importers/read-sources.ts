import { basename } from 'node:path';
import { readBmecat } from './bmecat/read-bmecat';
import { readCsv } from './csv/read-csv';
import { readDatanorm } from './datanorm/read-datanorm';
import { ImportError } from './import-error';
import type { ProductRecord } from './product-record';
import type { ReaderContext } from './reader-context';
import type { SourceFile } from './source-file';

export const SUPPORTED_FORMATS =
  'CSV (.csv, .tsv, .txt), DATANORM (.001 to .999, .wrg, .rab) or BMEcat (.xml)';

function detectFormat(file: SourceFile): 'csv' | 'datanorm' | 'bmecat' | null {
  const name = basename(file.name).toLowerCase().replace(/\.gz$/, '');
  if (/\.(csv|tsv)$/.test(name)) return 'csv';
  if (name.endsWith('.xml')) return 'bmecat';
  if (/\.(\d{3}|wrg|rab)(\.txt)?$|^dat(anorm|preis)(\.txt|\.dat)?$/.test(name)) return 'datanorm';
  // Excel saves tab-separated text as .txt, but in an archive that is the supplier's cover note.
  return name.endsWith('.txt') && !file.isArchiveEntry ? 'csv' : null;
}

function skipUnsupportedFile(file: SourceFile, context: ReaderContext): void {
  if (!file.isArchiveEntry) throw new ImportError(`Expected ${SUPPORTED_FORMATS}`, { fileName: file.name });
  context.countSkipped('files of other formats in an archive');
}

/**
 * Returns a stream of records for each source, in the order of `files`. A source is a CSV file, a BMEcat
 * file, or the DATANORM files of one directory.
 */
export function readSources(files: SourceFile[], context: ReaderContext): AsyncIterable<ProductRecord>[] {
  const datanormFiles = files.filter((file) => detectFormat(file) === 'datanorm');
  const sources: AsyncIterable<ProductRecord>[] = [];
  for (const file of files) {
    const format = detectFormat(file);
    const deliveryFiles = datanormFiles.filter(({ directory }) => directory === file.directory);
    if (format === null) skipUnsupportedFile(file, context);
    else if (format === 'csv') sources.push(readCsv(file, context));
    else if (format === 'bmecat') sources.push(readBmecat(file, context));
    else if (file === deliveryFiles[0]) sources.push(readDatanorm(deliveryFiles, context));
  }
  return sources;
}
