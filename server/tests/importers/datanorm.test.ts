import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createImportedCatalog, joinLines, readFixture } from './test-catalog';

const V4_ARTICLES = readFixture('datanorm-4/DATANORM.001');
const V4_GROUPS = readFixture('datanorm-4/DATANORM.WRG');
const V4_PRICES = readFixture('datanorm-4/DATPREIS.001');
const V5_ARTICLES = readFixture('datanorm-5/DATANORM.001');

/** Imports `articles`, and then the lines as a later delivery without a V record. */
async function createUpdatedCatalog(articles: string, ...updateLines: string[]) {
  const catalog = await createImportedCatalog({ 'DATANORM.WRG': V4_GROUPS, 'DATANORM.001': articles });
  const report = await catalog.importFiles({ 'DATANORM.002': joinLines(...updateLines) });
  return { ...catalog, report };
}

describe('DATANORM 4', () => {
  it('joins the A and B records of an article', async () => {
    const catalog = await createImportedCatalog({ 'DATANORM.001': V4_ARTICLES });

    expect(catalog.findProduct('0048210')).toMatchObject({
      name: 'Mantelleitung NYM-J 5x1,5 grün-gelb',
      eans: ['9521234500018'],
      unit: 'm',
      packSize: 500,
      listPriceCents: 10_150,
      priceUnit: 100,
      discountGroup: 'K10',
      metalCode: 'CU',
      metalWeightKgPer1000Units: 72,
      metalBasePriceCentsPer100Kg: 15_000,
    });
  });

  it('builds the description from T and D records', async () => {
    const catalog = await createImportedCatalog({ 'DATANORM.001': V4_ARTICLES });

    expect(catalog.findProduct('0048377')?.description).toBe(
      'Brummfreies Schütz für die Hutschiene.\nZwei Schließer.\n\nBreite 18 mm\nHöhe 85 mm',
    );
  });

  it('reads a zipped delivery whose files differ in encoding', async () => {
    const archive = zipSync({
      'DATPREIS.001': Buffer.from(V4_PRICES),
      'DATANORM.001': iconv.encode(V4_ARTICLES, 'cp850'),
      'DATANORM.WRG': iconv.encode(V4_GROUPS, 'windows-1252'),
    });

    const catalog = await createImportedCatalog({ 'delivery.zip': archive });

    expect(catalog.findProduct('0048377')).toMatchObject({
      name: 'Installationsschütz 25 A weiß',
      categoryPath: ['Schaltgeräte', 'Schütze'],
      listPriceCents: 2990,
      discountGroup: 'S21',
    });
  });

  it('applies a price file that is named before the articles', async () => {
    const catalog = await createImportedCatalog({ 'DATPREIS.001': V4_PRICES, 'DATANORM.001': V4_ARTICLES });

    expect(catalog.findProduct('0048210')).toMatchObject({ listPriceCents: 10_480, priceUnit: 100 });
  });

  it('counts what it does not import', async () => {
    const { report } = await createImportedCatalog({
      'DATANORM.001': V4_ARTICLES,
      'DATPREIS.001': V4_PRICES,
    });

    expect(report.skippedCounts).toEqual({
      'DATANORM K records': 1,
      'customer discounts in price records': 1,
      'net prices of articles that have a list price': 1,
      'product group codes that no .WRG file has named': 2,
    });
  });

  it.each([
    ['CRLF and an end-of-file mark', `${V4_ARTICLES.replaceAll('\n', '\r\n')}\x1a`],
    ['blank lines', V4_ARTICLES.replaceAll('\n', '\n\n')],
    ['no final line break', V4_ARTICLES.trimEnd()],
    ['no trailing empty fields', V4_ARTICLES.replace(/[; ]+$/gm, '')],
    ['no V record', V4_ARTICLES.replace(/^V.*\n/, '')],
    ['the records in reverse order', V4_ARTICLES.split('\n').toReversed().join('\n')],
  ])('gives the result of the clean file with %s', async (_variant, content) => {
    const cleanCatalog = await createImportedCatalog({ 'DATANORM.001': V4_ARTICLES });

    const catalog = await createImportedCatalog({ 'DATANORM.001': content });

    expect(catalog.findProduct('0048377')).toEqual({
      ...cleanCatalog.findProduct('0048377'),
      id: expect.any(Number),
    });
  });

  it.each([
    [
      'a price in the stored price unit',
      'P;A;0048210;1;9900;;;;;;;',
      { listPriceCents: 9900, priceUnit: 100 },
    ],
    [
      'no net price over a list price',
      'P;A;0048210;2;4716;;;;;;;',
      { listPriceCents: 10_150, discountGroup: 'K10' },
    ],
    [
      'a net price over the list price of another unit',
      'A;A;0048210;;;;2;0;RG;2358;;;;',
      { unit: 'Ring', listPriceCents: 2358, priceUnit: 1, discountGroup: null },
    ],
    [
      'a new price unit with its price',
      'A;A;0048210;;;;1;3;;99000;;;;',
      { listPriceCents: 99_000, priceUnit: 1000 },
    ],
    [
      'no new price unit to the stored price',
      'A;A;0048210;;;;;3;;;;;;',
      { listPriceCents: 10_150, priceUnit: 100 },
    ],
    [
      'a group that an earlier delivery named',
      'A;A;0048210;;;;;;;;;2;;',
      { categoryPath: ['Schaltgeräte'], unit: 'm' },
    ],
    [
      'no change of category for the same main group',
      'A;A;0048210;;;;1;2;;9900;;1;;',
      { categoryPath: ['Kabel', 'Mantelleitungen'] },
    ],
    ['no deleted text as the description', 'D;L;0048210;1;F;;Auslaufartikel;;;;;', { description: '' }],
    ['a copper weight per 100 units', 'B;A;0048210;;;;1;150;250;', { metalWeightKgPer1000Units: 25 }],
    ['the removal of copper', 'B;A;0048210;;;;0;0;0;', { metalCode: null }],
    ['a deletion', 'A;L;0048210;', { isDiscontinued: true, listPriceCents: 10_150 }],
  ])('applies %s', async (_change, line, expected) => {
    const catalog = await createUpdatedCatalog(V4_ARTICLES, line);

    expect(catalog.findProduct('0048210')).toMatchObject(expected);
  });

  it('applies a price unit from one import to the price from the next', async () => {
    const catalog = await createUpdatedCatalog(V4_ARTICLES, 'A;A;0048210;;;;;3;;;;;;');

    await catalog.importFiles({ 'DATPREIS.001': 'P;A;0048210;1;99000;;;;;;;' });

    expect(catalog.findProduct('0048210')).toMatchObject({ listPriceCents: 99_000, priceUnit: 1000 });
  });

  it('takes a net price without its discount group where there is no list price', async () => {
    const catalog = await createImportedCatalog({ 'DATANORM.001': 'A;N;N1;00;Pult;;2;0;St;19900;S20;;;' });

    expect(catalog.findProduct('N1')).toMatchObject({ listPriceCents: 19_900, discountGroup: null });
  });

  it('updates a stored net price', async () => {
    const catalog = await createUpdatedCatalog('A;N;N1;00;Pult;;2;0;St;19900;;;;', 'P;A;N1;2;20500;;;;;;;');

    expect(catalog.findProduct('N1')?.listPriceCents).toBe(20_500);
  });

  it('counts a copper weight without a weight code', async () => {
    const { report } = await createUpdatedCatalog(V4_ARTICLES, 'B;A;0048377;;;;;150;250;');

    expect(report.skippedCounts).toEqual({ 'copper weights without a weight code': 1 });
  });

  it('joins a long text of hundreds of records in line order', async () => {
    const lineNumbers = Array.from({ length: 250 }, (_, index) => index + 1);
    const textRecords = lineNumbers.toReversed().map((number) => `T;N;T1;;${number};;${number};;;;`);

    const catalog = await createImportedCatalog({
      'DATANORM.001': joinLines('A;N;N1;40;Pult;;1;0;St;100;;;T1;', ...textRecords),
    });

    expect(catalog.findProduct('N1')?.description).toBe(lineNumbers.join('\n'));
  });

  it('counts the price of an unknown article', async () => {
    const { report } = await createUpdatedCatalog(V4_ARTICLES, 'P;A;9999999;1;100;;;;;;;');

    expect(report.skippedCounts).toEqual({ 'updates of articles that are not in the catalog': 1 });
  });
});

describe('DATANORM 5', () => {
  it('reads an article with its long text and groups', async () => {
    const catalog = await createImportedCatalog({ 'DATANORM.001': V5_ARTICLES });

    expect(catalog.findProduct('0048377')).toMatchObject({
      name: 'Installationsschütz 25 A weiß',
      description: 'Brummfreies Schütz für die Hutschiene.\nZwei Schließer.',
      manufacturerPartNo: 'LW-IS25',
      eans: ['9521234500025'],
      categoryPath: ['Schaltgeräte', 'Schütze'],
      unit: 'Stk',
      packSize: 1,
      listPriceCents: 2850,
      priceUnit: 1,
    });
  });

  it('counts quantity tiers', async () => {
    const { report } = await createImportedCatalog({ 'DATANORM.001': V5_ARTICLES });

    expect(report.skippedCounts).toEqual({ 'DATANORM Z records': 1 });
  });

  it.each([
    ['a price with its own price unit', 'P;AE-15;1;1000;4650', { listPriceCents: 4650, priceUnit: 1000 }],
    ['no price unit of an unused net price', 'P;AE-15;2;1;3', { listPriceCents: 480, priceUnit: 100 }],
    ['a price on request', 'P;AE-15;9;100;', { listPriceCents: null }],
    ['a deletion', 'B;L;AE-15', { isDiscontinued: true }],
  ])('applies %s', async (_change, line, expected) => {
    const catalog = await createUpdatedCatalog(V5_ARTICLES, line);

    expect(catalog.findProduct('AE-15')).toMatchObject(expected);
  });

  it('follows two renumberings in one delivery', async () => {
    const catalog = await createUpdatedCatalog(V5_ARTICLES, 'B;X;AE-15;AB-15', 'B;X;AB-15;AA-15');

    expect(catalog.findProduct('AA-15')).toMatchObject({ isDiscontinued: false, listPriceCents: 480 });
  });

  it('continues a renumbered article as its successor', async () => {
    const catalog = await createUpdatedCatalog(V5_ARTICLES, 'B;X;AE-15;AE-150');

    expect(catalog.listProducts().slice(1)).toMatchObject([
      { articleNumber: 'AE-15', isDiscontinued: true, successorArticleNumber: 'AE-150' },
      { articleNumber: 'AE-150', isDiscontinued: false, successorArticleNumber: null, listPriceCents: 480 },
    ]);
  });
});
