import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { readWorkbookList } from '../../src/material-lists/read-workbook';
import { WorkbookQueue } from '../../src/material-lists/workbook-queue';
import { readTrimmedXml } from '../../src/material-lists/workbook-xml';
import { createRowsXml, createWorkbook } from '../support/workbook';
import { EXPECTED_ITEMS, summarizeRows } from './summarize-rows';

const LIST_SHEET = createRowsXml([['Auefeld'], [], ['Artikel', 'Menge'], ['048210', 120], ['MBN116', 5]]);

async function readItems(workbook: Buffer) {
  return summarizeRows(await readWorkbookList(workbook));
}

describe('readWorkbookList', () => {
  it('skips a cover sheet', async () => {
    const workbook = createWorkbook(createRowsXml([['Elektro Brandt']]), LIST_SHEET);

    expect(await readItems(workbook)).toEqual(EXPECTED_ITEMS);
  });

  it('reads every sheet that has a quantity column', async () => {
    expect(await readItems(createWorkbook(LIST_SHEET, LIST_SHEET))).toHaveLength(4);
  });

  it('reads numbers as Excel shows them', async () => {
    const workbook = createWorkbook(createRowsXml([[4_012_345_678_901, 0.1 * 3 * 10]]));

    expect(await readItems(workbook)).toEqual([['4012345678901', 3]]);
  });

  it('accepts empty rows down to the end of the sheet', async () => {
    expect(await readItems(createWorkbook(`${LIST_SHEET}<row r="1048576"/>`))).toEqual(EXPECTED_ITEMS);
  });

  it('removes empty distant rows and cells before the grid is allocated', async () => {
    const xml = '<sheetData><row r="1"><c r="A1"/><c r="XFD1"/></row><row r="1048576"></row></sheetData>';

    expect(await readTrimmedXml(Readable.from([xml]))).toBe(
      '<sheetData><row r="1"><c r="A1"/></row></sheetData>',
    );
  });

  it('refuses a value in a distant cell', async () => {
    const workbook = createWorkbook('<row r="9000"><c r="XFD9000"><v>1</v></c></row>');

    await expect(readItems(workbook)).rejects.toThrow('The list has more than 100 columns');
  });

  it('refuses an archive that inflates beyond the limit', async () => {
    const workbook = createWorkbook(' '.repeat(17 * 1024 * 1024));

    await expect(readItems(workbook)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('refuses an entry that is larger than it declares', async () => {
    const workbook = createWorkbook(LIST_SHEET);
    const uncompressedSizeOffset = workbook.lastIndexOf('PK\u0001\u0002') + 24;
    workbook.writeUInt32LE(10, uncompressedSizeOffset);

    await expect(readItems(workbook)).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it('refuses a truncated file', async () => {
    const workbook = createWorkbook(LIST_SHEET).subarray(0, 200);

    await expect(readItems(workbook)).rejects.toThrow('The file is not a valid xlsx workbook');
  });
});

describe('WorkbookQueue', () => {
  const WORKBOOK = createWorkbook(LIST_SHEET);
  const TRUNCATED_WORKBOOK = WORKBOOK.subarray(0, 200);

  it("rejects with the worker's refusal", async () => {
    const read = new WorkbookQueue().readList(TRUNCATED_WORKBOOK, () => false);

    await expect(read).rejects.toMatchObject({ reason: 'unreadable' });
  });

  it('reads the workbook that follows a refused one', async () => {
    const queue = new WorkbookQueue();

    const [, rows] = await Promise.all([
      queue.readList(TRUNCATED_WORKBOOK, () => false).catch(() => []),
      queue.readList(WORKBOOK, () => false),
    ]);

    expect(summarizeRows(rows)).toEqual(EXPECTED_ITEMS);
  });

  it('skips the workbook of an aborted request', async () => {
    expect(await new WorkbookQueue().readList(WORKBOOK, () => true)).toEqual([]);
  });
});
