import { describe, expect, it } from 'vitest';
import { BREAKER, CABLE, getBody, importProducts, startSeededServer } from '../support/builders';

describe('GET /products/{articleNumber}', () => {
  it('returns the imported fields and no internal one', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      {
        articleNumber: '048210',
        name: 'Terminal',
        description: 'With lever',
        manufacturer: 'Klemmix',
        manufacturerPartNo: '221-413',
        ean: '9521234543213',
        images: 'terminal #1.png',
        categoryPath: 'Installation > Terminals',
        'attribute:Poles': '3',
        unit: 'pc',
        packSize: '50',
        listPrice: '31.20',
        priceUnit: '100',
        discountGroup: 'T',
        isStockItem: 'false',
        leadTimeDays: '3',
      },
    ]);

    const product = await getBody(server.client, '/products/048210');

    expect(product).toEqual({
      articleNumber: '048210',
      name: 'Terminal',
      description: 'With lever',
      manufacturer: 'Klemmix',
      manufacturerPartNo: '221-413',
      ean: ['9521234543213'],
      imageUrls: ['/media/terminal%20%231.png'],
      categoryId: '2',
      categoryPath: [
        { id: '1', name: 'Installation' },
        { id: '2', name: 'Terminals' },
      ],
      attributes: { Poles: '3' },
      unit: 'pc',
      packSize: 50,
      priceUnit: 100,
      netPriceCents: 3120,
      listPriceCents: 3120,
      metalSurchargeCents: 0,
      metalCode: null,
      metalWeightKgPer1000Units: null,
      metalBasePriceCentsPer100Kg: null,
      metalQuotation: null,
      isStockItem: false,
      isNew: false,
      leadTimeDays: 3,
      isDiscontinued: false,
      successorArticleNumber: null,
      successor: null,
    });
  });

  it('returns a discontinued product with its successor', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { ...CABLE, isDiscontinued: 'true', successorArticleNumber: BREAKER.articleNumber },
    ]);

    const product = await getBody(server.client, `/products/${CABLE.articleNumber}`);

    expect(product).toMatchObject({
      isDiscontinued: true,
      successor: { name: BREAKER.name, netPriceCents: 284 },
    });
  });

  it('finds an article number that contains a slash', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ articleNumber: '14/35 K', name: 'Gland' }]);

    const product = await getBody(server.client, '/products/14%2F35%20K');

    expect(product.name).toBe('Gland');
  });

  it('answers 404 for an unknown article', async () => {
    const { client } = await startSeededServer();

    const response = await client.get('/products/99999999');

    expect(response).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

describe('GET /products/by-ean/{code}', () => {
  it.each([
    { kind: 'a UPC-A', code: '401041001009', expected: ['upc'] },
    { kind: 'a UPC-A as 13 digits', code: '0401041001009', expected: ['upc'] },
    { kind: 'a UPC-A as 14 digits', code: '00401041001009', expected: ['upc'] },
    { kind: 'a shared EAN', code: '9521032041201', expected: ['shared-1', 'shared-2'] },
    { kind: 'an EAN-8 that is also the article number', code: '95204154', expected: ['95204154'] },
    { kind: 'a shelf label', code: '10000001', expected: ['10000001'] },
    { kind: 'an unknown code', code: '9521234543213', expected: [] },
  ])('resolves $kind to $expected', async ({ code, expected }) => {
    const server = await startSeededServer();
    await importProducts(server, [
      { articleNumber: 'upc', name: 'Terminal', ean: '401041001009' },
      { articleNumber: 'shared-1', name: 'Terminal', ean: '9521032041201' },
      { articleNumber: 'shared-2', name: 'Terminal', ean: '9521032041201' },
      { articleNumber: '95204154', name: 'Terminal', ean: '95204154' },
    ]);

    const { items } = await getBody(server.client, `/products/by-ean/${code}`);

    expect(items).toMatchObject(expected.map((articleNumber) => ({ articleNumber })));
  });
});
