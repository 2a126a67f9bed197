import type { Row, Sheet } from 'read-excel-file/universal';
import { mapInTimeSlices } from '../map-in-time-slices';
import { findColumns, findHeader } from './columns';
import { MaterialListError } from './list-error';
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
  // Loaded on first use, which shortens start-up.
  const { default: readExcelFile } = await import('read-excel-file/universal');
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

/** Returns the sheets with a quantity column, which leaves out covers and price lists, or else all sheets. */
export async function readWorkbookTables(bytes: Buffer): Promise<Table[]> {
  const tables: Table[] = [];
  for (const { data } of await readSheets(bytes)) {
    const rows = await mapInTimeSlices(data.entries(), ([index, values]) =>
      createTableRow(index + 1, values.some((value) => value !== null) ? values.map(formatCell) : [], '\t'),
    );
    tables.push({ source: 'workbook', rows: rows.filter(hasContent) });
  }
  return tables.some(hasQuantityColumn) ? tables.filter(hasQuantityColumn) : tables;
}
