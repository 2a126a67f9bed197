import type { DecimalSeparator } from '../text-files/decimal-number';
import { type Columns, findColumns } from './columns';
import { type CellParser, isSingleCode, type ListItem } from './list-item';
import { findMetersEach, parseLine } from './parse-line';
import {
  createAmbiguousQuantity,
  looksLikeQuantity,
  parseQuantity,
  type Quantity,
  UNSTATED_QUANTITY,
} from './quantity';
import { findDecimalSeparator, type Table } from './table';
import { appendUnit } from './units';

/** A column named "Item" holds either descriptions or position numbers. */
const POSITION_NUMBER = /^\d{1,3}$/;

type Layout = { columns: Columns; columnCount: number; decimalSeparator: DecimalSeparator | null };

function selectCells(cells: string[], columnIndexes: number[]): string[] {
  return columnIndexes.map((index) => cells[index] ?? '').filter(Boolean);
}

/** A number in a column of unknown name may be the quantity. In the first column, it is a position. */
function suggestQuantity(cells: string[], { columns, decimalSeparator }: Layout): Quantity {
  const knownIndexes = new Set([0, ...Object.values(columns).flat()]);
  const texts = cells.filter((cell, index) => !knownIndexes.has(index) && looksLikeQuantity(cell));
  return texts.length > 0 ? createAmbiguousQuantity(texts, decimalSeparator) : UNSTATED_QUANTITY;
}

function readQuantity(cells: string[], layout: Layout): Quantity {
  const { columns, columnCount, decimalSeparator } = layout;
  const [columnIndex] = columns.quantity;
  if (columnIndex === undefined) return suggestQuantity(cells, layout);

  // An unquoted delimiter, as in 3x1,5 in a comma-separated file, has shifted the cells.
  const hasSurplusCells = cells.slice(columnCount).some((cell) => /^\d/.test(cell));
  if (hasSurplusCells) return { ...UNSTATED_QUANTITY, problem: 'invalidQuantity' };

  const [unitCell] = selectCells(cells, columns.unit);
  return parseQuantity(appendUnit(cells[columnIndex] ?? '', unitCell), decimalSeparator);
}

function parseCells(cells: string[], layout: Layout): ListItem {
  const { columns } = layout;
  const texts = selectCells(cells, columns.description).filter((text) => !POSITION_NUMBER.test(text));
  const codes = selectCells(cells, columns.identifier);
  const [partNumber] = selectCells(cells, columns.partNumber);
  const [manufacturer] = selectCells(cells, columns.manufacturer);
  const description = texts.join(' ');

  const hasOnlyText = codes.length === 0 && partNumber === undefined;
  if (hasOnlyText && columns.quantity.length === 0) {
    const item = parseLine(description);
    return {
      ...item,
      manufacturer,
      quantity: item.quantity.text ? item.quantity : suggestQuantity(cells, layout),
    };
  }
  const identifiers = [...codes, ...texts.filter(isSingleCode), ...(hasOnlyText ? [description] : [])];
  const quantity = readQuantity(cells, layout);
  // Exports fill their unit column with "Stk" by default, so only packs and "2x" multiply a length.
  const isMultiplier = quantity.unit === 'pack' || /[x×]$/i.test(quantity.text);
  const metersEach = isMultiplier ? findMetersEach(description, quantity) : undefined;
  return { identifiers, partNumber, manufacturer, description, quantity: { metersEach, ...quantity } };
}

/** Returns a parser for the rows of `table`, which stand below `headerCells`. */
export async function createNamedColumnParser(table: Table, headerCells: string[]): Promise<CellParser> {
  const columns = findColumns(headerCells);
  const numericColumns = new Set([...columns.quantity, ...columns.price]);
  const layout = {
    columns,
    columnCount: headerCells.length,
    decimalSeparator: await findDecimalSeparator(table, (index) => numericColumns.has(index)),
  };
  return (cells) => {
    // A line without a delimiter was typed below the table.
    const typedItem = cells.length === 1 ? parseLine(cells.join('')) : null;
    return typedItem?.quantity.text ? typedItem : parseCells(cells, layout);
  };
}
