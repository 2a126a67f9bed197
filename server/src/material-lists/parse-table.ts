import { MAX_MATERIAL_LIST_ROW_COUNT } from '@/domain/material-list-limits';
import { mapInTimeSlices } from '../map-in-time-slices';
import { findHeader, hasColumnName } from './columns';
import { assertWithinLimit } from './list-error';
import type { CellParser, ListItem, ListRow } from './list-item';
import { createNamedColumnParser } from './named-columns';
import { parseLine } from './parse-line';
import { assertTableSize, type Table, type TableRow } from './table';
import { createUnnamedColumnParser } from './unnamed-columns';

const TOTAL_ROW =
  /^\W*(?:(?:gesamt|zwischen|netto)?(?:summe|betrag)|gesamt|mwst|vat|(?:sub|grand |net )?total)(?:\P{L}|EUR)*$/iu;

/** A form has more numbered rows than the user filled in. */
const UNUSED_FORM_ROW = /^\d{1,3}\.?[;,|]*$/;

function toListRow({ rowNumber, rawText }: TableRow, item: ListItem): ListRow {
  return { rowNumber, rawText, ...item };
}

function parseRows(rows: TableRow[], parseCells: CellParser): Promise<ListRow[]> {
  const itemRows = rows.filter((row) => !TOTAL_ROW.test(row.rawText));
  return mapInTimeSlices(itemRows, (row) => toListRow(row, parseCells(row.cells)));
}

/** A row above the header is a title, unless it has a quantity with a unit. */
function parseRowsAboveHeader(rows: TableRow[]): ListRow[] {
  return rows
    .map((row) => toListRow(row, parseLine(row.cells.filter(Boolean).join(' '))))
    .filter((row) => row.quantity.unit !== null);
}

/** Returns every row of `table` but its titles, headers and totals. */
async function parseTable({ source, rows }: Table): Promise<ListRow[]> {
  const header = findHeader(rows);
  if (!header) {
    const bodyRows = rows.filter((row, index) => index > 0 || !hasColumnName(row.cells));
    return parseRows(bodyRows, await createUnnamedColumnParser({ source, rows: bodyRows }));
  }

  const headerIndex = rows.indexOf(header);
  // A list that was laid out for print repeats its header on each page.
  const bodyRows = rows
    .slice(headerIndex)
    .filter(({ rawText }) => rawText !== header.rawText && !UNUSED_FORM_ROW.test(rawText));
  const parseCells = await createNamedColumnParser({ source, rows: bodyRows }, header.cells);
  return [...parseRowsAboveHeader(rows.slice(0, headerIndex)), ...(await parseRows(bodyRows, parseCells))];
}

/** Returns the item rows of all `tables`, or throws a `MaterialListError` if there are too many. */
export async function parseTables(tables: Table[]): Promise<ListRow[]> {
  const rows: ListRow[] = [];
  for (const table of tables) {
    assertTableSize(table.rows);
    rows.push(...(await parseTable(table)));
    assertWithinLimit(rows.length, MAX_MATERIAL_LIST_ROW_COUNT, 'rows');
  }
  return rows;
}
