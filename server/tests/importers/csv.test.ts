import { parse } from 'csv-parse/sync';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  createCatalogFromCsv,
  createImportedCatalog,
  joinLines,
  openTestCatalog,
  readFixture,
} from './test-catalog';

const CLEAN_FILE = readFixture('products.csv');

function rewriteCells(delimiter: string, formatCell = (cell: string) => cell) {
  return joinLines(...parse(CLEAN_FILE).map((cells) => cells.map(formatCell).join(delimiter)));
}

function formatInGerman(cell: string) {
  return /^\d+\.\d+$/.test(cell) ? Number(cell).toLocaleString('de-DE') : cell;
}

describe('a product CSV', () => {
  it('fills the product from its columns', async () => {
    const catalog = await createImportedCatalog({ 'products.csv': CLEAN_FILE });

    expect(catalog.findProduct('0048210')).toMatchObject({
      name: 'Mantelleitung NYM-J 3x1,5 grün-gelb',
      manufacturer: 'Norkab',
      manufacturerPartNo: 'NK-315',
      eans: ['9521234500018'],
      imageNames: ['cable.png', 'cable-end.png'],
      categoryPath: ['Kabel', 'Mantelleitungen'],
      unit: 'm',
      packSize: 50,
      listPriceCents: 11_290,
      priceUnit: 100,
      discountGroup: 'K10',
      isStockItem: true,
      leadTimeDays: null,
      metalCode: 'CU',
      metalWeightKgPer1000Units: 25.7,
      metalBasePriceCentsPer100Kg: 15_000,
      attributes: { Farbe: 'grau' },
    });
  });

  it.each([
    ['semicolons', rewriteCells(';')],
    ['tabs', rewriteCells('\t')],
    ['decimal commas and thousands points', rewriteCells(';', formatInGerman)],
    ['spaces around cells', rewriteCells(' ; ')],
    ['every cell quoted', rewriteCells(',', (cell) => `"${cell.replaceAll('"', '""')}"`)],
    ['euro signs', CLEAN_FILE.replace('112.90', '112.90 €').replace('1234.50', 'EUR 1234.50')],
    ['German truth values', CLEAN_FILE.replaceAll('true', 'WAHR').replaceAll('false', 'FALSCH')],
    ['article numbers as text formulas', CLEAN_FILE.replace(/^\d+/gm, '="$&"')],
    ['a byte order mark', iconv.encode(CLEAN_FILE, 'utf-8', { addBOM: true })],
    ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
    ['CP850', iconv.encode(CLEAN_FILE, 'cp850')],
    ['UTF-16', iconv.encode(rewriteCells('\t'), 'utf-16')],
    ['decomposed umlauts', CLEAN_FILE.normalize('NFD')],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['no final line break', CLEAN_FILE.trimEnd()],
    ['column names as words', CLEAN_FILE.replace('articleNumber,name', 'Article number, NAME ')],
    ['column names in capitals', CLEAN_FILE.replace(/.*/, (header) => header.toUpperCase())],
    ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,\n')],
    ['an empty last column', CLEAN_FILE.replaceAll('\n', ',\n')],
    ['a title above the header', `sep=;\nPrice list, March 2027\n\n${rewriteCells(';')}`],
  ])('gives the result of the clean file when saved with %s', async (_variant, content) => {
    const cleanCatalog = await createImportedCatalog({ 'products.csv': CLEAN_FILE });

    const report = await cleanCatalog.importFiles({ 'variant.csv': content });

    expect(report).toMatchObject({ addedCount: 0, changedCount: 0, unchangedCount: 3 });
    expect(report.skippedCounts).toEqual({});
  });

  it.each(['utf-8', 'windows-1252', 'cp850'])(
    'decodes a first umlaut after a megabyte in %s',
    async (encoding) => {
      const asciiRows = Array.from({ length: 30 }, (_, index) => `F${index},Filler,${'x'.repeat(50_000)}`);
      const text = joinLines('articleNumber,name,description', ...asciiRows, 'A1,Gehäuse für Schütz weiß,');

      const catalog = await createImportedCatalog({ 'products.csv': iconv.encode(text, encoding) });

      expect(catalog.findProduct('A1')?.name).toBe('Gehäuse für Schütz weiß');
    },
  );

  it.each([
    { laterPrice: '2,50', expected: { listPriceCents: 123_400, priceUnit: 1 } },
    { laterPrice: '2.50', expected: { listPriceCents: 1234, priceUnit: 10 } },
  ])('reads 1.234 by the convention of a later $laterPrice', async ({ laterPrice, expected }) => {
    const catalog = await createCatalogFromCsv(
      'articleNumber;name;listPrice',
      'A1;Box;1.234',
      `A2;Lid;${laterPrice}`,
    );

    expect(catalog.findProduct('A1')).toMatchObject(expected);
  });

  it('keeps a greater-than sign inside a category name', async () => {
    const catalog = await createCatalogFromCsv(
      'articleNumber,name,categoryPath',
      'A1,Cable,Cables > Power >1 kV',
    );

    expect(catalog.findProduct('A1')?.categoryPath).toEqual(['Cables', 'Power >1 kV']);
  });

  it('counts a text in another encoding than the rest of a large file', async () => {
    const rows = Array.from({ length: 30 }, (_, index) => `F${index},Filler,${'ä'.repeat(20_000)}`);
    const content = Buffer.concat([
      Buffer.from(joinLines('articleNumber,name,description', ...rows)),
      iconv.encode('A1,Schütz,', 'windows-1252'),
    ]);

    const { report } = await createImportedCatalog({ 'products.csv': content });

    expect(report.skippedCounts).toEqual({ "parts of texts that are invalid in the file's encoding": 1 });
  });

  it('counts the values of an unknown column', async () => {
    const { report } = await createCatalogFromCsv('articleNumber,name,Preis', 'A1,Box,2.50', 'A2,Lid,');

    expect(report.skippedCounts).toEqual({ 'values in the unknown column "Preis"': 1 });
  });
});

describe('an invalid product CSV', () => {
  it.each([
    ['listPrice', 'n/a', '"n/a" is not a number'],
    ['listPrice', '1.234', '"1.234" is ambiguous'],
    ['listPrice', '-1', 'Too small'],
    ['priceUnit', '1,000', '"1,000" is ambiguous'],
    ['packSize', '0', 'Too small'],
    ['packSize', '2,5', 'Invalid input: expected int'],
    ['isNew', 'maybe', '"maybe" is neither true nor false'],
    ['ean', '9,52123E+12', '"9,52123E+12" was rounded by a spreadsheet'],
    ['ean', 'none', '"none" is not an EAN'],
  ])('is refused for a %s of %s', async (column, value, expectedReason) => {
    const result = openTestCatalog().importCsv([`articleNumber;name;${column}`, `A1;Box;${value}`]);

    await expect(result).rejects.toThrow(`products.csv, line 2, ${column}: ${expectedReason}`);
  });

  it.each([
    ['an empty name', ['A1,,1'], 'line 2, name: Must not be empty'],
    ['a missing cell', ['A1,Box'], 'line 2, listPrice: The row has 2 cells, but the header has 3 columns'],
    ['an unquoted decimal comma', ['A1,Box,2,50'], 'line 2, column 4: The row has 4 cells'],
    [
      'two decimal separators',
      ['A1,Box,2.50', 'A2,Lid,"2,50"'],
      'line 3, listPrice: "2,50" has another decimal',
    ],
    [
      'a quotation mark that stays open',
      ['A1,"Box,1', 'A2,Lid,2'],
      'line 2: The row has a quotation mark that is not closed',
    ],
    ['an overlong row', ['A1,Box,1', `A2,${'x'.repeat(1_100_000)},1`], 'line 3: The row has'],
    [
      'an open quote before an inch mark',
      ['A1,"Box,1', 'A2,19" lid,2'],
      'line 2, name: The cell opens a quotation',
    ],
    [
      'a contradicting duplicate',
      ['A1,Box,1', 'A1,Box,2'],
      'line 3, articleNumber: Article "A1" is already on line 2',
    ],
    ['an error below a multiline cell', ['A1,"Box\r\nwhite",1', '', 'A2,Lid,x'], 'line 5, listPrice'],
    ['no rows', [], 'line 1: No row follows the header'],
  ])('is refused for %s', async (_cause, rows, expectedMessage) => {
    const result = openTestCatalog().importCsv(['articleNumber,name,listPrice', ...rows]);

    await expect(result).rejects.toThrow(`products.csv, ${expectedMessage}`);
  });

  it('is refused for a metal weight without a metal', async () => {
    const result = openTestCatalog().importCsv([
      'articleNumber,name,metalWeightKgPer1000Units',
      'A1,Cable,43',
    ]);

    await expect(result).rejects.toThrow('line 2, metalCode: A metal weight needs a metal');
  });

  it.each([
    ['is empty', '', 'products.csv: The file is empty'],
    ['is a renamed workbook', zipSync({ 'xl/workbook.xml': Buffer.from(CLEAN_FILE) }), 'The file is binary'],
    ['has no header', 'A1,Box\n', 'articleNumber: No header with this column'],
    ['lacks a required column', 'articleNumber\nA1\n', 'line 1, name: The header lacks this required column'],
    ['repeats a column', 'articleNumber,name,Name\n', 'line 1, name: The header has this column twice'],
  ])('is refused if it %s', async (_cause, content, expectedMessage) => {
    const result = openTestCatalog().importFiles({ 'products.csv': content });

    await expect(result).rejects.toThrow(expectedMessage);
  });
});
