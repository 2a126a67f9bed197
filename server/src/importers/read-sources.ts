import { readCsv } from './csv/read-csv';
import { ImportError } from './import-error';
import type { ProductRecord } from './product-record';
import type { ReaderContext } from './reader-context';
import type { SourceFile } from './source-file';

/** Returns one stream of records for each file. */
export function readSources(files: SourceFile[], context: ReaderContext): AsyncIterable<ProductRecord>[] {
  return files.map((file) => {
    if (/\.(csv|tsv|txt)(\.gz)?$/i.test(file.name)) return readCsv(file, context);
    throw new ImportError('The file name shows no supported format', { fileName: file.name });
  });
}
