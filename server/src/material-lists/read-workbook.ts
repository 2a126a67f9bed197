import readExcelFile, { type Row, type Sheet } from 'read-excel-file/universal';
import { findColumns, findHeader } from './columns';
import { MaterialListError } from './list-error';
import type { ListRow } from './list-item';
import { parseTables } from './parse-table';
import { createTableRow, hasContent, type Table } from './table';
import { repackWithinLimits } from './workbook-limits';

/** Excel shows 15 digits, so the stored result 3.0000000000000004 of a formula means 3. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCell(value: Row[number]): string {
  if (value instanceof Date) return value.toJSON()?.replace(/T.*/, '') ?? '';
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? '');
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    return await readExcelFile(await repackWithinLimits(bytes));
  } catch (error) {
    if (error instanceof MaterialListError) throw error;
    throw new MaterialListError('unreadable', 'The file is not a valid xlsx workbook', { cause: error });
  }
}

function hasQuantityColumn({ rows }: Table): boolean {
  return findColumns(findHeader(rows)?.cells ?? []).quantity.length > 0;
}

function toTable({ data }: Sheet): Table {
  const rows = data.map((values, index) =>
    createTableRow(index + 1, values.some((value) => value !== null) ? values.map(formatCell) : [], '\t'),
  );
  return { source: 'workbook', rows: rows.filter(hasContent) };
}

/**
 * Reads the sheets with a quantity column, which leaves out covers and price lists, or else all sheets.
 * It throws a `MaterialListError`, and blocks its thread, so the server calls it through `WorkbookQueue`.
 */
export async function readWorkbookList(bytes: Buffer): Promise<ListRow[]> {
  const tables = (await readSheets(bytes)).map(toTable);
  return parseTables(tables.some(hasQuantityColumn) ? tables.filter(hasQuantityColumn) : tables);
}
