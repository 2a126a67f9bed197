import { mapInTimeSlices } from '../map-in-time-slices';
import { isHeaderLine } from './columns';
import { parseLine, TRAILING_NUMBER } from './parse-line';
import { assertTableSize, isPositionSequence, type TableRow } from './table';

/** Fewer lines can share a form by coincidence. */
const MIN_UNIFORM_LINE_COUNT = 3;
const SAMPLE_LINE_COUNT = 50;
const LEADING_NUMBER = /^\d{1,4} /;

/** A comma or an "and" between two items, of which the second starts with a number. */
const ITEM_SEPARATOR = /(?:[,;]| und| and| sowie| \+) (?=\d)/i;
const REMARK = /^(?:für|for|pro|per|im|in) /i;
/** In "NYM-J 3x1,5, 100 m Ring, RAL 7035", the length and what follows it describe the cable. */
const PACKAGING = /^\d+ ?m (?:ring|rolle|spule|trommel|coil|drum|reel|roll),/i;
const MAX_LINE_ITEM_COUNT = 20;

function getLine({ cells }: TableRow): string {
  return cells.join('');
}

function hasQuantityUnit(line: string): boolean {
  return parseLine(line).quantity.unit !== null;
}

function replaceInRows(rows: TableRow[], pattern: RegExp, replacement: string): TableRow[] {
  return rows.map((row) => ({ ...row, cells: [getLine(row).replace(pattern, replacement)] }));
}

/** Lines that were copied from a PDF start with a position number, which looks like a quantity. */
function removePositions(rows: TableRow[]): TableRow[] {
  const numberedLines = rows.map(getLine).filter((line) => LEADING_NUMBER.test(line));
  const hasPositions =
    numberedLines.length >= MIN_UNIFORM_LINE_COUNT &&
    isPositionSequence(numberedLines.map((line) => Number.parseInt(line))) &&
    numberedLines
      .slice(0, SAMPLE_LINE_COUNT)
      .every((line) => hasQuantityUnit(line.replace(LEADING_NUMBER, '')));
  return hasPositions ? replaceInRows(rows, LEADING_NUMBER, '') : rows;
}

/** A bare number at the end of a line may be a type. At the end of every line, it is the quantity. */
function markTrailingQuantities(rows: TableRow[]): TableRow[] {
  const lines = rows.map(getLine);
  const hasTrailingQuantities =
    lines.length >= MIN_UNIFORM_LINE_COUNT &&
    lines.every((line) => TRAILING_NUMBER.test(line)) &&
    lines.slice(0, SAMPLE_LINE_COUNT).every((line) => parseLine(line).quantity.text === '');
  return hasTrailingQuantities ? replaceInRows(rows, TRAILING_NUMBER, ', $1') : rows;
}

/** A length is a property of the item before it, as in "5 m grau", unless a size or a type follows. */
function isItemWithQuantity(text: string): boolean {
  const { description, quantity } = parseLine(text);
  if (quantity.text === '' || REMARK.test(description) || PACKAGING.test(text)) return false;
  return quantity.unit === 'meter' ? /\d/.test(description) : description !== '';
}

/** After a quantity with a unit, bare numbers alone describe the item: "7x Relais, 2 Wechsler". */
function isEnumeration(texts: string[]): boolean {
  if (texts.length === 1 || texts.length > MAX_LINE_ITEM_COUNT) return false;
  const [hasFirstUnit, ...hasLaterUnits] = texts.map(hasQuantityUnit);
  return texts.every(isItemWithQuantity) && (!hasFirstUnit || hasLaterUnits.includes(true));
}

/** Splits "10x LS B16, 2x FI 40A" into two rows, but not "2x Patchkabel, 5 m". */
function splitItems(row: TableRow): TableRow[] {
  const texts = getLine(row).split(ITEM_SEPARATOR);
  return isEnumeration(texts) ? texts.map((text) => ({ ...row, rawText: text, cells: [text] })) : [row];
}

/** Rewrites the lines of a list without delimiters by the conventions that the list as a whole shows. */
export async function normalizeFreeText(rows: TableRow[]): Promise<TableRow[]> {
  assertTableSize(rows);
  const bodyRows = rows.filter((row, index) => index > 0 || !isHeaderLine(getLine(row)));
  const itemRows = await mapInTimeSlices(markTrailingQuantities(removePositions(bodyRows)), splitItems);
  return itemRows.flat();
}
