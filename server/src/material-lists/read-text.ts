import { text as readStreamText } from 'node:stream/consumers';
import { mapInTimeSlices } from '../map-in-time-slices';
import { CsvSyntaxError, findCsvHeader, MAX_HEADER_LINE_NUMBER, readCsvRows } from '../text-files/csv-rows';
import { decodeText, detectEncoding } from '../text-files/decode-text';
import { LINE_BREAK } from '../text-files/normalize-text';
import { isHeader } from './columns';
import { normalizeFreeText } from './free-text';
import { assertWithinLimit, MaterialListError } from './list-error';
import type { ListRow } from './list-item';
import { parseTables } from './parse-table';
import { createTableRow, hasContent, MAX_LINE_COUNT, type TableRow } from './table';

const MAX_LINE_LENGTH = 10_000;
const SAMPLE_LINE_LENGTH = 1000;

/** A quoted cell, or a comma of ordinary writing: in 3x1,5 or 1,000, or before a space. */
const NON_DELIMITERS = /"[^"]*"|(?<![\d.])\d{1,2},\d{1,3}(?!\d)|,000\b|,(?: |$)/g;

/** Returns the delimiter of the header or of at least half of the lines, or undefined for free text. */
function findDelimiter(lines: string[]): string | undefined {
  const sampleLines = lines
    .filter((line) => line.trim() !== '')
    .slice(0, MAX_HEADER_LINE_NUMBER)
    .map((line) => line.slice(0, SAMPLE_LINE_LENGTH));
  const header = findCsvHeader(sampleLines.filter((line) => !/^\d/.test(line)).join('\n'), isHeader);
  if (header) return header.delimiter;

  const bareLines = sampleLines.map((line) => line.trim().replace(NON_DELIMITERS, ''));
  return ['\t', ';', '|', ','].find(
    (delimiter) => bareLines.filter((line) => line.includes(delimiter)).length >= bareLines.length / 2,
  );
}

async function readDelimitedRows(lines: string[], delimiter: string): Promise<TableRow[]> {
  const chunks = lines.map((line) => `${line}\n`);
  try {
    const csvRows = readCsvRows(chunks, { lineNumber: 0, delimiter });
    return await mapInTimeSlices(csvRows, (row) => createTableRow(row.lineNumber, row.cells, delimiter));
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    throw new MaterialListError('unreadable', `Line ${error.lineNumber}: ${error.message}`, { cause: error });
  }
}

async function readFreeTextRows(lines: string[]): Promise<TableRow[]> {
  const rows = await mapInTimeSlices(lines.entries(), ([index, line]) => createTableRow(index + 1, [line]));
  return normalizeFreeText(rows.filter(hasContent));
}

/** Reads pasted text or a CSV file, or throws a `MaterialListError`. */
export async function readTextList(bytes: Buffer): Promise<ListRow[]> {
  const encoding = await detectEncoding([bytes]);
  if (!encoding) throw new MaterialListError('unreadable', 'Expected text, a CSV file or an xlsx file');

  const text = await readStreamText(decodeText([bytes], encoding));
  const lines = text.split(LINE_BREAK, MAX_LINE_COUNT + 1);
  assertWithinLimit(lines.length, MAX_LINE_COUNT, 'lines');
  assertWithinLimit(Math.max(...lines.map((line) => line.length)), MAX_LINE_LENGTH, 'characters in one line');

  const delimiter = findDelimiter(lines);
  const rows = delimiter ? await readDelimitedRows(lines, delimiter) : await readFreeTextRows(lines);
  return parseTables([{ source: 'text', rows: rows.filter(hasContent) }]);
}
