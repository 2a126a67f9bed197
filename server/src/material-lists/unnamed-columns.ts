import type { DecimalSeparator } from '../text-files/decimal-number';
import { cleanLine } from './clean-line';
import { type CellParser, isSingleCode, type ListItem } from './list-item';
import { parseLine } from './parse-line';
import { createAmbiguousQuantity, looksLikeQuantity, parseQuantity, type Quantity } from './quantity';
import { CURRENCY, findDecimalSeparator, isPositionSequence, type Table } from './table';
import { appendUnit, findQuantityUnit } from './units';

const PRICE = /^[\d.,]+[.,]\d\d$/;
const NON_ZERO_CENTS = /[.,](?!00)\d\d$/;
const DATE = /^(?:\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./](?:\d\d){1,2})$/;
const SAMPLE_ROW_COUNT = 50;

function getQuantityText(cells: string[], index: number): string {
  return appendUnit(cells[index] ?? '', cells[index + 1]);
}

/** Prefers numbers with a unit, then numbers that do not look like a price. */
function findQuantityIndexes(cells: string[]): number[] {
  const indexes = cells.flatMap((cell, index) => (looksLikeQuantity(cell) ? index : []));
  // In a row of short numbers alone, the first one is the article number.
  if (indexes.length === cells.filter(Boolean).length) indexes.shift();
  if (indexes.length <= 1) return indexes;

  const indexesWithUnit = indexes.filter((index) => parseQuantity(getQuantityText(cells, index)).unit);
  if (indexesWithUnit.length > 0) return indexesWithUnit;
  const indexesWithoutPrices = indexes.filter((index) => !PRICE.test(cells[index] ?? ''));
  return indexesWithoutPrices.length > 0 ? indexesWithoutPrices : indexes;
}

function containsQuantity(cell: string): boolean {
  if (looksLikeQuantity(cell)) return !NON_ZERO_CENTS.test(cell);
  return /^\d/.test(cell) && parseLine(cell).quantity.unit !== null;
}

/** True if the first column counts 1, 2, 3 or 10, 20, 30 and the quantities stand in another one. */
function hasPositionColumn(rows: string[][]): boolean {
  const numberedRows = rows.filter(([firstCell = '']) => /^\d+\.?$/.test(firstCell));
  return (
    numberedRows.some((cells) => cells.slice(1).some(containsQuantity)) &&
    isPositionSequence(numberedRows.map(([firstCell]) => Number(firstCell)))
  );
}

/** Returns the index of the column that holds the quantity in at least half of the rows. */
function findUsualQuantityIndex(rows: string[][]): number | undefined {
  const indexes = rows.flatMap(findQuantityIndexes);
  const countRows = (columnIndex: number): number => indexes.filter((index) => index === columnIndex).length;
  return [...new Set(indexes)].find((index) => countRows(index) >= rows.length / 2);
}

function readQuantity(texts: string[], decimalSeparator: DecimalSeparator | null): Quantity {
  const [text = '', otherText] = new Set(texts);
  return otherText ? createAmbiguousQuantity(texts, decimalSeparator) : parseQuantity(text, decimalSeparator);
}

function isItemCell(cell: string): boolean {
  const isPrice = PRICE.test(cell) || (CURRENCY.test(cell) && !/\p{L}{4}/u.test(cell));
  return cell !== '' && !isPrice && !DATE.test(cell) && !findQuantityUnit(cell);
}

function parseCells(
  cells: string[],
  quantityIndexes: number[],
  separator: DecimalSeparator | null,
): ListItem {
  const itemCells = cells.filter((cell, index) => !quantityIndexes.includes(index) && isItemCell(cell));
  const description = cleanLine(itemCells.join(' '));
  const codes = itemCells.filter(isSingleCode);
  if (quantityIndexes.length === 0) {
    const item = parseLine(description);
    return { ...item, identifiers: [...codes, ...item.identifiers] };
  }

  const quantityTexts = quantityIndexes.map((index) => getQuantityText(cells, index));
  return {
    identifiers: [...codes, description],
    description,
    quantity: readQuantity(quantityTexts, separator),
  };
}

/** Returns a parser for the rows of a table without a header. It tells cells apart by their content. */
export async function createUnnamedColumnParser(table: Table): Promise<CellParser> {
  const sampleRows = table.rows
    .map((row) => row.cells)
    .filter((cells) => cells.length > 1)
    .slice(0, SAMPLE_ROW_COUNT);
  const firstIndex = hasPositionColumn(sampleRows) ? 1 : 0;
  const usualIndex = findUsualQuantityIndex(sampleRows.map((cells) => cells.slice(firstIndex)));
  const decimalSeparator = await findDecimalSeparator(
    table,
    (index) => index >= firstIndex + (usualIndex ?? 0),
  );

  return (allCells) => {
    if (allCells.length === 1) return parseLine(allCells.join(''));
    const cells = allCells.slice(firstIndex);
    const indexes = findQuantityIndexes(cells);
    const needsUsualIndex = indexes.length === 0 && usualIndex !== undefined;
    return parseCells(cells, needsUsualIndex ? [usualIndex] : indexes, decimalSeparator);
  };
}
