import { MAX_MATERIAL_LIST_ROW_COUNT } from '@/domain/material-list-limits';
import { assertWithinLimit } from './list-error';
import type { ListRow } from './list-item';
import { parseTable } from './parse-table';
import { readTextTable } from './read-text';
import { readWorkbookTables } from './read-workbook';
import { assertTableSize } from './table';

const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);

/**
 * Reads pasted text, a CSV file or an xlsx workbook, or throws a `MaterialListError`. The bytes decide
 * the format, because phones label a CSV file as text, as Excel or as unknown.
 */
export async function readMaterialList(bytes: Buffer): Promise<ListRow[]> {
  const isWorkbook = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const tables = isWorkbook ? await readWorkbookTables(bytes) : [await readTextTable(bytes)];

  const rows: ListRow[] = [];
  for (const table of tables) {
    assertTableSize(table.rows);
    rows.push(...(await parseTable(table)));
    assertWithinLimit(rows.length, MAX_MATERIAL_LIST_ROW_COUNT, 'rows');
  }
  return rows;
}
