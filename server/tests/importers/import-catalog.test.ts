import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabases } from '../../src/db/databases';
import { categories, productGtins } from '../../src/db/schema/catalog';
import { importCatalog } from '../../src/importers/import-catalog';
import {
  createCatalogFromCsv,
  createImportedCatalog,
  joinLines,
  openTestCatalog,
  writeFiles,
} from './test-catalog';

const HEADER = 'articleNumber,name';
const FIVE_ROWS = ['A1,Box', 'A2,Lid', 'A3,Plug', 'A4,Fuse', 'A5,Lamp'];
const FIVE_ROW_FILE = Buffer.from(joinLines(HEADER, ...FIVE_ROWS));

describe('an update', () => {
  it('counts added, changed, unchanged and discontinued products', async () => {
    const catalog = await createCatalogFromCsv(HEADER, ...FIVE_ROWS);

    const report = await catalog.importCsv([
      `${HEADER},isDiscontinued`,
      'A1,Box,',
      'A2,Cover,',
      'A3,Plug,true',
      'A6,Bell,',
    ]);

    expect(report).toMatchObject({ addedCount: 1, changedCount: 1, unchangedCount: 1, discontinuedCount: 1 });
  });

  it('keeps product ids', async () => {
    const catalog = await createCatalogFromCsv(HEADER, 'A1,Box', 'A2,Lid');

    await catalog.importCsv([HEADER, 'A3,Plug', 'A2,Cover']);

    expect(catalog.listProducts()).toMatchObject([
      { id: 1, name: 'Box' },
      { id: 2, name: 'Cover' },
      { id: 3, name: 'Plug' },
    ]);
  });

  it('keeps the values of absent columns', async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},listPrice,attribute:Colour`, 'A1,Box,2.50,grey');

    await catalog.importCsv([`${HEADER},attribute:Depth`, 'A1,Box,47 mm']);

    expect(catalog.findProduct('A1')).toMatchObject({
      listPriceCents: 250,
      attributes: { Colour: 'grey', Depth: '47 mm' },
    });
  });

  it('clears the values of empty cells', async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},listPrice,attribute:Colour`, 'A1,Box,2.50,grey');

    await catalog.importCsv([`${HEADER},listPrice,attribute:Colour`, 'A1,Box,,']);

    expect(catalog.findProduct('A1')).toEqual(
      expect.objectContaining({ listPriceCents: null, attributes: {} }),
    );
  });

  it('replaces the barcodes of a product, which others may share', async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},ean`, 'A1,Box,9521234500018', 'A2,Lid,95204154');

    await catalog.importCsv([`${HEADER},ean`, 'A1,Box,95204154']);

    expect(catalog.database.select().from(productGtins).orderBy(productGtins.productId).all()).toEqual([
      { gtin: '00000095204154', productId: 1 },
      { gtin: '00000095204154', productId: 2 },
    ]);
  });

  it('stores one barcode for an EAN in two lengths', async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},ean`, 'A1,Box,9521234500018|09521234500018');

    expect(catalog.database.select().from(productGtins).all()).toEqual([
      { gtin: '09521234500018', productId: 1 },
    ]);
  });

  it('recomputes the product count and image of each category', async () => {
    const catalog = await createCatalogFromCsv(
      `${HEADER},categoryPath,images`,
      'A1,Box,Installation > Boxes,box.png',
      'A2,Lid,Installation > Lids,lid.png',
      'A3,Plug,Installation,',
    );

    await catalog.importCsv([`${HEADER},isDiscontinued`, 'A1,Box,true']);

    expect(catalog.database.select().from(categories).all()).toMatchObject([
      { name: 'Installation', productCount: 2, imageName: 'lid.png' },
      { name: 'Boxes', productCount: 0, imageName: null },
      { name: 'Lids', productCount: 1, imageName: 'lid.png' },
    ]);
  });

  it('is refused if a spreadsheet has dropped leading zeros', async () => {
    const catalog = await createCatalogFromCsv(HEADER, '0048210,Cable');

    const result = catalog.importCsv([HEADER, '48210,Cable']);

    await expect(result).rejects.toThrow('"48210" is the stored "0048210" without its leading zeros');
  });
});

describe('a list price', () => {
  it.each([
    { euros: '17.7790', sourcePriceUnit: 1, listPriceCents: 17_779, priceUnit: 10 },
    { euros: '0.012345', sourcePriceUnit: 1, listPriceCents: 1235, priceUnit: 1000 },
    { euros: '1.0050', sourcePriceUnit: 1000, listPriceCents: 101, priceUnit: 1000 },
    { euros: '12.350000000000001', sourcePriceUnit: 100, listPriceCents: 1235, priceUnit: 100 },
    { euros: '0.00', sourcePriceUnit: 1, listPriceCents: null, priceUnit: 1 },
  ])(
    'of $euros per $sourcePriceUnit is $listPriceCents cents per $priceUnit',
    async ({ euros, ...expected }) => {
      const catalog = await createCatalogFromCsv(
        `${HEADER},listPrice,priceUnit`,
        `A1,Box,${euros},${expected.sourcePriceUnit}`,
      );

      expect(catalog.findProduct('A1')).toMatchObject(expected);
    },
  );

  it("refers to the supplier's price unit, not to one that an earlier fraction has raised", async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},listPrice`, 'A1,Box,0.125');

    await catalog.importCsv([`${HEADER},listPrice`, 'A1,Box,0.13']);

    expect(catalog.findProduct('A1')).toMatchObject({ listPriceCents: 13, priceUnit: 1 });
  });
});

describe('replace', () => {
  it('discontinues the products that the files lack', async () => {
    const catalog = await createCatalogFromCsv(HEADER, ...FIVE_ROWS);

    await catalog.importCsv([HEADER, ...FIVE_ROWS.slice(1)], { replace: true });

    expect(catalog.listProducts().filter((product) => product.isDiscontinued)).toMatchObject([
      { articleNumber: 'A1' },
    ]);
  });

  it('puts a returning product on sale again', async () => {
    const catalog = await createCatalogFromCsv(`${HEADER},isDiscontinued`, 'A1,Box,true');

    await catalog.importCsv([HEADER, 'A1,Box'], { replace: true });

    expect(catalog.findProduct('A1')?.isDiscontinued).toBe(false);
  });

  it('refuses to discontinue more than a fifth of the range', async () => {
    const catalog = await createCatalogFromCsv(HEADER, ...FIVE_ROWS);

    const result = catalog.importCsv([HEADER, ...FIVE_ROWS.slice(2)], { replace: true });

    await expect(result).rejects.toThrow('--replace would discontinue 2 of 5 articles');
  });

  it('discontinues any share of the range with force', async () => {
    const catalog = await createCatalogFromCsv(HEADER, ...FIVE_ROWS);

    const report = await catalog.importCsv([HEADER, 'A1,Box'], { replace: true, force: true });

    expect(report.discontinuedCount).toBe(4);
  });
});

describe('the transaction', () => {
  it('writes a file of several batches completely', async () => {
    const rows = Array.from({ length: 3050 }, (_, index) => `A${index},Box`);

    const catalog = await createCatalogFromCsv(HEADER, ...rows);

    expect(catalog.listProducts()).toHaveLength(3050);
  });

  it('leaves the catalog as it was after a refusal', async () => {
    const catalog = await createCatalogFromCsv(HEADER, 'A1,Box');

    const result = catalog.importFiles({
      'valid.csv': joinLines(HEADER, 'A1,Case', 'A2,Lid'),
      'invalid.csv': joinLines(HEADER, 'A3,'),
    });

    await expect(result).rejects.toThrow('invalid.csv, line 2');
    expect(catalog.listProducts()).toMatchObject([{ name: 'Box' }]);
  });

  it('reports the counts of a dry run', async () => {
    const catalog = await createImportedCatalog({ 'products.csv': FIVE_ROW_FILE }, { dryRun: true });

    expect(catalog.report.addedCount).toBe(5);
  });

  it('stores nothing in a dry run', async () => {
    const catalog = await createImportedCatalog({ 'products.csv': FIVE_ROW_FILE }, { dryRun: true });

    expect(catalog.listProducts()).toEqual([]);
  });

  it('refuses a second import while one is running', async () => {
    const catalog = openTestCatalog();
    const otherDatabases = openDatabases(catalog.dataDirectory);
    onTestFinished(otherDatabases.close);
    const filePaths = writeFiles({ 'products.csv': FIVE_ROW_FILE });

    const firstResult = importCatalog(catalog.database, { filePaths });
    const secondResult = importCatalog(otherDatabases.catalog, { filePaths });

    await expect(secondResult).rejects.toThrow('Another import is running');
    await expect(firstResult).resolves.toMatchObject({ addedCount: 5 });
  });
});
