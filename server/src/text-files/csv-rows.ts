import { pipeline } from 'node:stream';
import { type CsvError, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { LINE_BREAK } from './normalize-text';

export const MAX_HEADER_LINE_NUMBER = 50;
const MAX_ROW_LENGTH = 1_000_000;
const DELIMITERS = [',', ';', '\t'];

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // Inch marks, as in 19" rack, stand in unquoted cells.
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
  skip_records_with_error: true,
};

export type CsvRow = {
  /** The line on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
};

export type CsvHeader = CsvRow & { delimiter: string };

export class CsvSyntaxError extends Error {
  readonly lineNumber: number;

  constructor(cause: CsvError, lineNumber: number) {
    super(`The row has a quotation mark that is not closed, or over ${MAX_ROW_LENGTH} characters`, { cause });
    this.lineNumber = lineNumber;
  }
}

/** Reduces "Article number", "article_number" and "articleNumber" to the same key. */
export function normalizeColumnName(columnName: string): string {
  return columnName.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** Finds the first line that `isHeader` accepts under some delimiter, which passes over titles above it. */
export function findCsvHeader(text: string, isHeader: (cells: string[]) => boolean): CsvHeader | null {
  for (const [lineIndex, line] of text.split(LINE_BREAK, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells] = parseSync(line, { ...CSV_OPTIONS, delimiter });
      if (cells && isHeader(cells)) return { lineNumber: lineIndex + 1, cells, delimiter };
    }
  }
  return null;
}

function countLineBreaks(cells: string[]): number {
  return cells.join().match(LINE_BREAK)?.length ?? 0;
}

/** Yields the rows below `header` that are not empty. */
export async function* readCsvRows(
  textChunks: AsyncIterable<string> | Iterable<string>,
  header: Pick<CsvHeader, 'lineNumber' | 'delimiter'>,
): AsyncGenerator<CsvRow> {
  const parser = parse({ ...CSV_OPTIONS, delimiter: header.delimiter });
  // Queued behind the earlier rows, a syntax error reaches the loop at the line on which its row starts.
  parser.once('skip', (error: CsvError) => parser.push(error));
  // A read error destroys the parser, so the loop throws it.
  const parsedRows: AsyncIterable<string[] | CsvError> = pipeline(textChunks, parser, () => {});

  let lineNumber = 1;
  for await (const cells of parsedRows) {
    if (!Array.isArray(cells)) throw new CsvSyntaxError(cells, lineNumber);
    const isEmpty = cells.every((cell) => cell.trim() === '');
    if (lineNumber > header.lineNumber && !isEmpty) yield { lineNumber, cells };
    lineNumber += 1 + countLineBreaks(cells);
  }
}
