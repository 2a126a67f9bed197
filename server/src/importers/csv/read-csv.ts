import {
  type CsvHeader,
  type CsvRow,
  CsvSyntaxError,
  findCsvHeader,
  MAX_HEADER_LINE_NUMBER,
  readCsvRows,
} from '../../text-files/csv-rows';
import { type DecimalSeparator, detectDecimalSeparator } from '../../text-files/decimal-number';
import { ImportError, quoteValue } from '../import-error';
import type { ProductFields, ProductRecord } from '../product-record';
import type { ReaderContext } from '../reader-context';
import { readText, type SourceFile } from '../source-file';
import { removeEuroSign } from './csv-cell';
import { type CsvColumn, hasColumn, parseColumns } from './csv-columns';

const HEADER_SEARCH_LENGTH = 500_000;

type CsvTable = { file: SourceFile; header: CsvHeader; columns: CsvColumn[] };

async function openTable(file: SourceFile): Promise<CsvTable> {
  let leadingText = '';
  for await (const chunk of readText(file)) {
    leadingText += chunk;
    if (leadingText.length >= HEADER_SEARCH_LENGTH) break;
  }
  if (leadingText.trim() === '') throw new ImportError('The file is empty', { fileName: file.name });

  const header = findCsvHeader(leadingText, (cells) => hasColumn(cells, 'articleNumber'));
  if (!header) {
    throw new ImportError(`No header with this column is in the first ${MAX_HEADER_LINE_NUMBER} lines`, {
      fileName: file.name,
      lineNumber: 1,
      field: 'articleNumber',
    });
  }
  return { file, header, columns: parseColumns(header, file.name) };
}

/** Reads ahead to the first number that proves the file's convention. It is usually in the first row. */
async function findDecimalSeparator({ file, header, columns }: CsvTable): Promise<DecimalSeparator | null> {
  const numericIndexes = columns.flatMap((column, index) =>
    column.kind === 'field' && column.isNumeric ? [index] : [],
  );
  if (numericIndexes.length === 0) return null;

  for await (const { cells } of readCsvRows(readText(file), header)) {
    for (const index of numericIndexes) {
      const separator = detectDecimalSeparator(removeEuroSign(cells[index]?.trim() ?? ''));
      if (separator) return separator;
    }
  }
  return null;
}

/** Refuses a row whose cells may stand under the wrong columns. */
function validateRowShape({ file, header, columns }: CsvTable, { cells, lineNumber }: CsvRow): void {
  const unclosedIndex = cells.findIndex(
    (cell) => cell.startsWith('"') && cell.includes(header.delimiter) && /[\r\n]/.test(cell),
  );
  if (unclosedIndex >= 0) {
    throw new ImportError('The cell opens a quotation mark and does not close it', {
      fileName: file.name,
      lineNumber,
      field: columns[unclosedIndex]?.name,
    });
  }

  const columnCount = columns.findLastIndex((column) => column.name !== '') + 1;
  const hasSurplusValue = cells.slice(columnCount).some((cell) => cell.trim() !== '');
  if (cells.length >= columnCount && !hasSurplusValue) return;
  const advice = hasSurplusValue
    ? `. Put quotation marks around values with ${quoteValue(header.delimiter)}`
    : '';
  throw new ImportError(
    `The row has ${cells.length} cells, but the header has ${columnCount} columns${advice}`,
    {
      fileName: file.name,
      lineNumber,
      field: hasSurplusValue ? `column ${columnCount + 1}` : columns[cells.length]?.name,
    },
  );
}

async function* readRecords(table: CsvTable, context: ReaderContext): AsyncGenerator<ProductRecord> {
  const { file, header, columns } = table;
  const decimalSeparator = await findDecimalSeparator(table);

  function parseRow(row: CsvRow): ProductRecord {
    const location = { fileName: file.name, lineNumber: row.lineNumber };
    const attributes: [string, string][] = [];
    const fields: ProductFields & Record<string, unknown> = { articleNumber: '', attributes };
    for (const [index, column] of columns.entries()) {
      const text = row.cells[index]?.trim() ?? '';
      if (column.kind === 'field') {
        fields[column.name] = column.parseCell({ text, columnName: column.name, location, decimalSeparator });
      } else if (column.kind === 'attribute') {
        attributes.push([column.name, text]);
      } else if (text !== '') {
        context.countSkipped(`values in the unknown column ${quoteValue(column.name)}`);
      }
    }
    return { location, fields };
  }

  let hasRows = false;
  for await (const row of readCsvRows(readText(file, context.reportProgress), header)) {
    validateRowShape(table, row);
    hasRows = true;
    yield parseRow(row);
  }
  if (!hasRows) {
    throw new ImportError('No row follows the header', {
      fileName: file.name,
      lineNumber: header.lineNumber,
    });
  }
}

export async function* readCsv(file: SourceFile, context: ReaderContext): AsyncGenerator<ProductRecord> {
  try {
    yield* readRecords(await openTable(file), context);
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    throw new ImportError(error.message, { fileName: file.name, lineNumber: error.lineNumber });
  }
}
