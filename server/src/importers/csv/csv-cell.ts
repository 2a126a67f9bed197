import { type DecimalSeparator, parseNumber } from '../../text-files/decimal-number';
import { isRoundedIdentifier, unwrapIdentifier } from '../../text-files/spreadsheet-identifier';
import { ImportError, quoteValue, type SourceLocation } from '../import-error';

const TRUE_WORDS = new Set(['true', 'yes', 'y', 'wahr', 'ja', 'j', 'x', '1']);
const FALSE_WORDS = new Set(['false', 'no', 'n', 'falsch', 'nein', '0', '']);

const NUMBER_PROBLEMS = {
  notANumber: 'is not a number',
  otherSeparator: 'has another decimal separator than the first decimal number in the file',
  ambiguous:
    'is ambiguous, because no number in the file shows whether its separator marks decimals or thousands. ' +
    'Remove a thousands separator, or append a 0 to decimals',
};

export type CsvCell = {
  text: string;
  columnName: string;
  location: SourceLocation;
  decimalSeparator: DecimalSeparator | null;
};

function createCellError(cell: CsvCell, problem: string): ImportError {
  return new ImportError(`${quoteValue(cell.text)} ${problem}`, { ...cell.location, field: cell.columnName });
}

export function removeEuroSign(text: string): string {
  return text.replace(/^(€|EUR)\s?|\s?(€|EUR)$/i, '');
}

export function parseNumberCell(cell: CsvCell): number | null {
  if (cell.text === '') return null;
  const parsed = parseNumber(cell.text, cell.decimalSeparator);
  if ('problem' in parsed) throw createCellError(cell, NUMBER_PROBLEMS[parsed.problem]);
  return parsed.value;
}

export function parseEuroCell(cell: CsvCell): number | null {
  return parseNumberCell({ ...cell, text: removeEuroSign(cell.text) });
}

export function parseBooleanCell(cell: CsvCell): boolean {
  const word = cell.text.toLowerCase();
  if (TRUE_WORDS.has(word)) return true;
  if (FALSE_WORDS.has(word)) return false;
  throw createCellError(cell, 'is neither true nor false');
}

export function parseIdentifierCell(cell: CsvCell): string {
  if (isRoundedIdentifier(cell.text)) {
    throw createCellError(cell, 'was rounded by a spreadsheet. Format the column as text and save again');
  }
  return unwrapIdentifier(cell.text);
}

export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

/** Where a path separates its levels with spaces, a bare ">" belongs to a name, as in "Cables >1 kV". */
export function parseCategoryPathCell({ text }: CsvCell): string[] {
  const spacedSeparator = /\s>\s/;
  return splitList(text, spacedSeparator.test(text) ? spacedSeparator : '>');
}

export function parseEanCell(cell: CsvCell): string[] {
  const eans = splitList(parseIdentifierCell(cell).replace(/[\s-]/g, ''), '|');
  if (eans.every((ean) => /^\d{1,14}$/.test(ean))) return eans;
  throw createCellError(cell, 'is not an EAN. Expected up to 14 digits, with "|" between several EANs');
}
