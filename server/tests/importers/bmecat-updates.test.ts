import { describe, expect, it } from 'vitest';
import { createImportedCatalog, readFixture } from './test-catalog';

const VERSION_1_2 = readFixture('bmecat-1.2.xml');
const clock = { now: () => new Date('2027-03-15T09:00:00Z') };

function createPrice(type: string, amount: string, otherElements = '') {
  return `<PRODUCT_PRICE price_type="${type}"><PRICE_AMOUNT>${amount}</PRICE_AMOUNT>${otherElements}</PRODUCT_PRICE>`;
}

/** Imports the 1.2 fixture, and then a transaction with one product element for its article. */
async function createUpdatedCatalog(transaction: string, mode: string, productContent: string) {
  const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });
  const product = `<PRODUCT mode="${mode}"><SUPPLIER_PID>071204</SUPPLIER_PID>${productContent}</PRODUCT>`;
  const report = await catalog.importFiles(
    { 'update.xml': `<BMECAT><${transaction}>${product}</${transaction}></BMECAT>` },
    { clock },
  );
  return { ...catalog, report };
}

async function importPriceBlocks(priceBlocks: string[]) {
  const content = priceBlocks
    .map((block) => `<PRODUCT_PRICE_DETAILS>${block}</PRODUCT_PRICE_DETAILS>`)
    .join('');
  const catalog = await createUpdatedCatalog('T_UPDATE_PRICES', 'update', content);
  return catalog.findProduct('071204');
}

describe('T_UPDATE_PRODUCTS', () => {
  const DELETING_AND_CREATING_UPDATE = VERSION_1_2.replaceAll('T_NEW_CATALOG', 'T_UPDATE_PRODUCTS').replace(
    '<ARTICLE ',
    '<ARTICLE mode="delete"><SUPPLIER_AID>071204</SUPPLIER_AID></ARTICLE>$&',
  );

  it('changes only the values that an update states', async () => {
    const details = '<PRODUCT_DETAILS><DESCRIPTION_SHORT>Schelle</DESCRIPTION_SHORT></PRODUCT_DETAILS>';

    const catalog = await createUpdatedCatalog('T_UPDATE_PRODUCTS', 'update', details);

    expect(catalog.findProduct('071204')).toMatchObject({
      name: 'Schelle',
      packSize: 8,
      listPriceCents: 1459,
      priceUnit: 10,
    });
  });

  it("does not take the supplier's own international number as an EAN", async () => {
    const identifier = '<INTERNATIONAL_PID type="supplier_specific">20481234</INTERNATIONAL_PID>';
    const details = `<PRODUCT_DETAILS>${identifier}</PRODUCT_DETAILS>`;

    const catalog = await createUpdatedCatalog('T_UPDATE_PRODUCTS', 'update', details);

    expect(catalog.findProduct('071204')?.eans).toEqual(['9521234500049']);
  });

  it('counts a minimum quantity above the pack size', async () => {
    const orderDetails = '<PRODUCT_ORDER_DETAILS><QUANTITY_MIN>50</QUANTITY_MIN></PRODUCT_ORDER_DETAILS>';

    const { report } = await createUpdatedCatalog('T_UPDATE_PRODUCTS', 'update', orderDetails);

    expect(report.skippedCounts).toEqual({ 'minimum quantities above the pack size': 1 });
  });

  it('creates a product again that the same update has deleted', async () => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });

    await catalog.importFiles({ 'update.xml': DELETING_AND_CREATING_UPDATE });

    expect(catalog.findProduct('071204')?.isDiscontinued).toBe(false);
  });

  it('counts a product that it deletes and creates again as changed', async () => {
    const catalog = await createImportedCatalog({ 'catalog.xml': VERSION_1_2 });

    const report = await catalog.importFiles({ 'update.xml': DELETING_AND_CREATING_UPDATE });

    expect(report).toMatchObject({ changedCount: 1, discontinuedCount: 0 });
  });

  it('discontinues a deleted product', async () => {
    const catalog = await createUpdatedCatalog('T_UPDATE_PRODUCTS', 'delete', '');

    expect(catalog.findProduct('071204')?.isDiscontinued).toBe(true);
  });
});

describe('T_UPDATE_PRICES', () => {
  const NEW_PRICE = createPrice('net_list', '1.50');

  it.each([
    ["a price in the catalog's price unit", [NEW_PRICE]],
    ['a price times its factor', [createPrice('net_list', '2.00', '<PRICE_FACTOR>0.75</PRICE_FACTOR>')]],
    [
      'a recommended price before a net price',
      [createPrice('net_customer', '1.10') + createPrice('nrp', '1.50')],
    ],
    [
      'a current price before an expired one',
      [`<VALID_END_DATE>2027-03-14</VALID_END_DATE>${createPrice('net_list', '9')}`, NEW_PRICE],
    ],
  ])('takes %s', async (_price, priceBlocks) => {
    expect(await importPriceBlocks(priceBlocks)).toMatchObject({ listPriceCents: 150, priceUnit: 1 });
  });

  it.each([
    ['a net price', createPrice('net_customer', '1.10')],
    ['a price with VAT', createPrice('gros_list', '1.79')],
    ['a price in francs', createPrice('net_list', '1.50', '<PRICE_CURRENCY>CHF</PRICE_CURRENCY>')],
    ['a price that starts tomorrow', `<VALID_START_DATE>2027-03-16</VALID_START_DATE>${NEW_PRICE}`],
  ])('keeps the stored list price over %s', async (_price, priceBlock) => {
    expect(await importPriceBlocks([priceBlock])).toMatchObject({ listPriceCents: 1459, priceUnit: 10 });
  });
});
