import { describe, expect, it } from 'vitest';
import { openDatabases } from '../../src/db/databases';
import { searchIndexSections } from '../../src/db/schema/search-index';
import { searchResultSchema } from '../../src/modules/search/schemas';
import {
  BREAKER,
  CABLE,
  createCustomerClient,
  getBody,
  importProducts,
  listInvalidFields,
  saveBranch,
  savePrices,
  startSeededServer,
} from '../support/builders';
import { type Client, startTestServer } from '../support/test-server';

const RELAY_A = { articleNumber: 'A', name: 'Relay', listPrice: '10.00', discountGroup: 'GA' };
const RELAY_B = { articleNumber: 'B', name: 'Relay', listPrice: '6.00', discountGroup: 'GB' };

async function search(client: Client, query: object) {
  return searchResultSchema.parse(await getBody(client, '/search', query));
}

async function searchArticleNumbers(client: Client, query: object) {
  const { items } = await search(client, query);
  return items.map((item) => item.articleNumber);
}

/** `client` pays 4.00 for `RELAY_A` and 5.40 for `RELAY_B`. */
async function startServerWithRelays() {
  const server = await startSeededServer();
  await importProducts(server, [RELAY_A, RELAY_B]);
  const discounts = [
    { discountGroup: 'GA', discountBasisPoints: 6000 },
    { discountGroup: 'GB', discountBasisPoints: 1000 },
  ];
  await savePrices(server.erp, { discounts }).expect(204);
  return server;
}

async function saveBreakerStock(erp: Client, branchId: string, qty: number, deliveryQty = 0) {
  const items = [{ articleNumber: BREAKER.articleNumber, deliveryQty, branches: [{ branchId, qty }] }];
  await erp.put('/integration/stock').send({ items }).expect(204);
}

describe('GET /search', () => {
  it('has no hits before the first import', async () => {
    const server = await startTestServer();
    await saveBranch(server.erp, 'kassel');
    const client = await createCustomerClient(server, '4711');

    expect(await search(client, { q: 'nym 3x1,5' })).toMatchObject({
      totalCount: 0,
      items: [],
      partialMatches: [],
    });
  });

  it('adds partial matches with their unmatched terms', async () => {
    const { client } = await startSeededServer();

    const { partialMatches } = await search(client, { q: 'nym 5x2,5' });

    expect(partialMatches).toMatchObject([
      { articleNumber: CABLE.articleNumber, netPriceCents: 1235, unmatchedTerms: ['5x2,5'] },
    ]);
  });

  it('names the next page until the last one', async () => {
    const { client } = await startServerWithRelays();

    const pages = await Promise.all([1, 2].map((page) => search(client, { q: 'relay', size: 1, page })));

    expect(pages.map((page) => page.nextPage)).toEqual([2, null]);
  });

  it('takes repeated manufacturers and attributes as alternatives', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { articleNumber: 'A', name: 'Relay', manufacturer: 'Voltrand', 'attribute:Coil': '24 V' },
      { articleNumber: 'B', name: 'Relay', manufacturer: 'Leitwerk', 'attribute:Coil': '12 V' },
      { articleNumber: 'C', name: 'Relay', manufacturer: 'Leitwerk', 'attribute:Coil': '230 V' },
      { articleNumber: 'D', name: 'Relay', manufacturer: 'Domatis', 'attribute:Coil': '24 V' },
    ]);
    const query = {
      q: 'relay',
      manufacturer: ['Voltrand', 'Leitwerk'],
      attribute: ['Coil:12 V', 'Coil:24 V'],
    };

    expect(await searchArticleNumbers(server.client, query)).toEqual(['A', 'B']);
  });

  it('lists a category with its subcategories without q', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...RELAY_A, categoryPath: 'Automation > Relays' }]);
    const {
      items: [automation],
    } = await getBody(server.client, '/categories');

    expect(await searchArticleNumbers(server.client, { categoryId: automation.id })).toEqual(['A']);
  });

  it('lists the new products without q', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...RELAY_A, isNew: 'true' }]);

    expect(await searchArticleNumbers(server.client, { isNew: true })).toEqual(['A']);
  });

  it.each([
    ['q', {}],
    ['q', { q: ' a ' }],
    ['q', { q: 'a'.repeat(201) }],
    ['page', { q: 'nym', page: 101 }],
    ['attribute.0', { q: 'nym', attribute: 'Coil' }],
    ['branchId', { q: 'nym', branchId: 'unknown' }],
  ])('refuses an invalid %s (case %#)', async (field, query) => {
    const { client } = await startSeededServer();

    expect(listInvalidFields(await client.get('/search').query(query))).toEqual([field]);
  });
});

describe('customer prices in search', () => {
  it('sorts by the net price', async () => {
    const { client } = await startServerWithRelays();

    expect(await searchArticleNumbers(client, { q: 'relay', sort: 'priceAsc' })).toEqual(['A', 'B']);
  });

  it('filters by the net price', async () => {
    const { client } = await startServerWithRelays();

    expect(await searchArticleNumbers(client, { q: 'relay', maxPriceCents: 500 })).toEqual(['A']);
  });

  it('sorts by the list price for the next customer, who has no discounts', async () => {
    const server = await startServerWithRelays();
    const otherClient = await createCustomerClient(server, '4711');
    await search(server.client, { q: 'relay', sort: 'priceAsc' });

    expect(await searchArticleNumbers(otherClient, { q: 'relay', sort: 'priceAsc' })).toEqual(['B', 'A']);
  });
});

describe('search on a running server', () => {
  it('shows a price update', async () => {
    const { client, erp } = await startServerWithRelays();
    await search(client, { q: 'relay' });

    await savePrices(erp, { articlePrices: [{ articleNumber: 'B', priceCents: 99, priceUnit: 1 }] }).expect(
      204,
    );

    expect(await searchArticleNumbers(client, { q: 'relay', maxPriceCents: 500 })).toEqual(['B']);
  });

  it('shows new stock', async () => {
    const { client, erp } = await startSeededServer();
    await search(client, { q: 'b16' });

    await saveBreakerStock(erp, 'kassel', 7);

    const { items } = await search(client, { q: 'b16', inStockAtBranch: true });
    expect(items).toMatchObject([{ stock: { branchQty: 7, deliveryQty: 0 } }]);
  });

  it('drops a product from the branch filter when its stock moves to another branch', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'fulda');
    await saveBreakerStock(erp, 'kassel', 7);
    await search(client, { q: 'b16' });

    await saveBreakerStock(erp, 'fulda', 7);

    expect(await searchArticleNumbers(client, { q: 'b16', inStockAtBranch: true })).toEqual([]);
  });

  it('shows a quantity of 0 when the stock moves to another branch', async () => {
    const { client, erp } = await startSeededServer();
    await saveBranch(erp, 'fulda');
    await saveBreakerStock(erp, 'kassel', 7);

    await saveBreakerStock(erp, 'fulda', 7);

    expect(await search(client, { q: 'b16' })).toMatchObject({ items: [{ stock: { branchQty: 0 } }] });
  });

  it('shows the quantity of the requested branch after an import', async () => {
    const server = await startSeededServer();
    await saveBranch(server.erp, 'fulda');
    await saveBreakerStock(server.erp, 'fulda', 9);

    await importProducts(server, [RELAY_A]);

    const { items } = await search(server.client, { q: 'b16', branchId: 'fulda' });
    expect(items).toMatchObject([{ stock: { branchId: 'fulda', branchQty: 9 } }]);
  });

  it('shows an import by another connection', async () => {
    const { client, config } = await startSeededServer();
    await search(client, { q: 'b16' });
    const databases = openDatabases(config.dataDirectory);

    await importProducts({ databases }, [{ ...BREAKER, name: 'Automat C20' }]).finally(databases.close);

    expect(await search(client, { q: 'c20' })).toMatchObject({ items: [{ name: 'Automat C20' }] });
  });

  it('keeps stock with its product when an import inserts products before it', async () => {
    const server = await startSeededServer();
    await saveBreakerStock(server.erp, 'kassel', 0, 40);
    await search(server.client, { q: 'b16' });

    await importProducts(server, [{ articleNumber: '00000001', name: 'Circuit breaker B16' }]);

    const { items } = await search(server.client, { q: 'b16', deliverable: true });
    expect(items).toMatchObject([{ articleNumber: BREAKER.articleNumber, stock: { deliveryQty: 40 } }]);
  });

  it('rebuilds an index that was stored in another format', async () => {
    const { client, databases } = await startSeededServer();
    await search(client, { q: 'b16' });

    databases.catalog
      .update(searchIndexSections)
      .set({ formatVersion: 0, data: Buffer.alloc(1) })
      .run();

    expect(await searchArticleNumbers(client, { q: 'b16' })).toEqual([BREAKER.articleNumber]);
  });
});
