import { MAX_MATERIAL_LIST_ROW_COUNT } from '@/domain/material-list-limits';
import { mapInTimeSlices } from '../map-in-time-slices';
import { type DecimalSeparator, detectDecimalSeparator } from '../text-files/decimal-number';
import { normalizeLine } from '../text-files/normalize-text';
import { unwrapIdentifier } from '../text-files/spreadsheet-identifier';
import { assertWithinLimit } from './list-error';

/** Counts empty lines too. */
export const MAX_LINE_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 100;
const MAX_TEXT_LENGTH = 500;
const POSITION_STEPS = [1, 10];

/** Titles, headers and totals do not count as rows. This allowance refuses a far longer list unparsed. */
const MAX_SKIPPED_ROW_COUNT = 200;

export const CURRENCY = /[€$£]|\b(?:EUR|CHF)\b/;

/** Chat apps and web pages leave direction marks and zero-width spaces in copied text. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const FULLWIDTH_CHARACTERS = /[\uFF01-\uFF5E]+/g;

/** Excel's delimiter hint, or the fence of a Markdown code block. */
const MARKUP_LINE = /^(?:sep=.?|```\w*)$/i;

export type TableRow = { rowNumber: number; rawText: string; cells: string[] };

/** A sheet, a CSV file, or plain text with one cell per row. */
export type Table = { source: 'text' | 'workbook'; rows: TableRow[] };

function cleanCell(cell: string): string {
  // Most cells of a sparse sheet are empty.
  if (cell === '') return '';
  const text = cell
    .slice(0, MAX_TEXT_LENGTH)
    .replace(FORMAT_CHARACTERS, '')
    .replace(FULLWIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'));
  return unwrapIdentifier(normalizeLine(text));
}

export function createTableRow(rowNumber: number, rawCells: string[], delimiter = ''): TableRow {
  const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
  return { rowNumber, rawText: cells.join(delimiter).slice(0, MAX_TEXT_LENGTH).trim(), cells };
}

export function assertTableSize(rows: TableRow[]): void {
  assertWithinLimit(rows.length - MAX_SKIPPED_ROW_COUNT, MAX_MATERIAL_LIST_ROW_COUNT, 'rows');
}

/** False for an empty row, a rule such as "-----", and markup. */
export function hasContent({ rawText }: TableRow): boolean {
  return /[\p{L}\p{N}]/u.test(rawText) && !MARKUP_LINE.test(rawText);
}

/** True for 1, 2, 3 and for 10, 20, 30. */
export function isPositionSequence(numbers: number[]): boolean {
  return POSITION_STEPS.some((step) => numbers.every((number, index) => number === (index + 1) * step));
}

/**
 * Returns the separator that all prices and quantities agree on. Other columns prove nothing, because
 * "1.2" may be a position. Nor do a workbook's numbers, which are stored without a convention.
 */
export async function findDecimalSeparator(
  { source, rows }: Table,
  isNumericColumn: (columnIndex: number) => boolean,
): Promise<DecimalSeparator | null> {
  const separatorsByRow = await mapInTimeSlices(rows, ({ cells }) =>
    cells
      .filter((cell, index) => CURRENCY.test(cell) || (source === 'text' && isNumericColumn(index)))
      .flatMap((cell) => detectDecimalSeparator(cell.replace(CURRENCY, '').trim()) ?? []),
  );
  const [separator = null, otherSeparator] = new Set(separatorsByRow.flat());
  return otherSeparator ? null : separator;
}
