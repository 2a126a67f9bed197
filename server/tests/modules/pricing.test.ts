import { describe, expect, it } from 'vitest';
import { PricingService } from '../../src/modules/pricing/service';
import {
  BREAKER,
  CABLE,
  createCustomerClient,
  createOrder,
  getBody,
  importProducts,
  listInvalidFields,
  LOGIN,
  QUOTE_ORDER,
  savePrices,
  saveQuote,
  startSeededServer,
} from '../support/builders';
import type { Client } from '../support/test-server';

const BREAKER_URL = `/products/${BREAKER.articleNumber}`;
const CABLE_URL = `/products/${CABLE.articleNumber}`;
const DISCOUNT = { discountGroup: 'MCB', discountBasisPoints: 3750 };
const COPPER_CABLE = {
  ...CABLE,
  listPrice: '112.90',
  discountGroup: 'CABLE',
  metalCode: 'CU',
  metalWeightKgPer1000Units: '25.7',
  metalBasePricePer100Kg: '150',
};

function saveCopperQuotation(erp: Client, priceCentsPer100Kg: number) {
  return erp
    .put('/integration/metal-quotations/Cu')
    .send({ priceCentsPer100Kg, procurementBasisPoints: 100 })
    .expect(204);
}

async function startServerWithCopperCable() {
  const server = await startSeededServer();
  await importProducts(server, [COPPER_CABLE]);
  await saveCopperQuotation(server.erp, 52_500);
  return server;
}

function createPrices(articleCount: number, priceCents: number) {
  const articlePrices = Array.from({ length: articleCount }, (_, index) => ({
    articleNumber: String(index),
    priceCents,
    priceUnit: 1,
  }));
  return { discounts: [], articlePrices };
}

async function createPricingService() {
  const { databases, clock } = await startSeededServer();
  return new PricingService(databases.commerce, clock);
}

describe('net price', () => {
  it("is the list price less the customer's discount, rounded half up", async () => {
    const { client, erp } = await startSeededServer();

    await savePrices(erp, { discounts: [DISCOUNT] });

    expect(await getBody(client, BREAKER_URL)).toMatchObject({ listPriceCents: 284, netPriceCents: 178 });
  });

  it("is the customer's article price, in its own price unit, in preference to a discount", async () => {
    const { client, erp } = await startSeededServer();
    const articlePrice = { articleNumber: BREAKER.articleNumber, priceCents: 25_000, priceUnit: 100 };

    await savePrices(erp, { discounts: [DISCOUNT], articlePrices: [articlePrice] });

    expect(await getBody(client, BREAKER_URL)).toMatchObject({
      netPriceCents: 25_000,
      listPriceCents: 28_400,
      priceUnit: 100,
    });
  });

  it("ignores another customer's discount", async () => {
    const server = await startSeededServer();
    const otherCustomerClient = await createCustomerClient(server, '4711');
    await savePrices(server.erp, { discounts: [DISCOUNT] }).expect(204);
    await getBody(server.client, BREAKER_URL);

    const product = await getBody(otherCustomerClient, BREAKER_URL);

    expect(product.netPriceCents).toBe(284);
  });

  it('follows a replaced price set at once', async () => {
    const { client, erp } = await startSeededServer();
    await savePrices(erp, { discounts: [DISCOUNT] }).expect(204);
    await getBody(client, BREAKER_URL);

    await savePrices(erp, { discounts: [] });

    expect(await getBody(client, BREAKER_URL)).toMatchObject({ netPriceCents: 284 });
  });

  it.each(['', '0.00'])('is null for the list price "%s"', async (listPrice) => {
    const server = await startSeededServer();

    await importProducts(server, [{ ...BREAKER, listPrice }]);

    expect(await getBody(server.client, BREAKER_URL)).toMatchObject({ netPriceCents: null });
  });

  it('is null instead of 0.00 when the discount leaves nothing', async () => {
    const { client, erp } = await startSeededServer();

    await savePrices(erp, { discounts: [{ ...DISCOUNT, discountBasisPoints: 10_000 }] });

    expect(await getBody(client, BREAKER_URL)).toMatchObject({ netPriceCents: null });
  });

  it('cannot have two discounts for one group', async () => {
    const { erp } = await startSeededServer();

    const response = await savePrices(erp, { discounts: [DISCOUNT, DISCOUNT] });

    expect(listInvalidFields(response)).toEqual(['discounts.1.discountGroup']);
  });
});

describe('metal surcharge', () => {
  it('is part of the net price', async () => {
    const { client } = await startServerWithCopperCable();

    const product = await getBody(client, CABLE_URL);

    expect(product).toMatchObject({
      netPriceCents: 12_267,
      metalSurchargeCents: 977,
      metalQuotation: { priceCentsPer100Kg: 52_500 },
    });
  });

  it('is added after the discount', async () => {
    const { client, erp } = await startServerWithCopperCable();

    await savePrices(erp, { discounts: [{ discountGroup: 'CABLE', discountBasisPoints: 5000 }] });

    expect(await getBody(client, CABLE_URL)).toMatchObject({ netPriceCents: 6622 });
  });

  it('uses the price unit of an article price', async () => {
    const { client, erp } = await startServerWithCopperCable();

    await savePrices(erp, {
      articlePrices: [{ articleNumber: CABLE.articleNumber, priceCents: 50_000, priceUnit: 1000 }],
    });

    expect(await getBody(client, CABLE_URL)).toMatchObject({ netPriceCents: 59_772, priceUnit: 1000 });
  });

  it('follows a new quotation at once', async () => {
    const { client, erp } = await startServerWithCopperCable();
    await getBody(client, CABLE_URL);

    await saveCopperQuotation(erp, 60_000);

    expect(await getBody(client, CABLE_URL)).toMatchObject({ metalSurchargeCents: 1172 });
  });

  it('leaves the product without a price while its metal has no quotation', async () => {
    const server = await startSeededServer();

    await importProducts(server, [COPPER_CABLE]);

    expect(await getBody(server.client, CABLE_URL)).toMatchObject({ netPriceCents: null });
  });

  it('is stored with the order line', async () => {
    const { client } = await startServerWithCopperCable();

    const order = await createOrder(client, {
      lines: [{ articleNumber: CABLE.articleNumber, qty: 200 }],
      expectedTotalCents: 24_534,
    });

    expect(order.lines).toMatchObject([{ unitPriceCents: 12_267, metalSurchargeCents: 977 }]);
  });

  it('is not added to a quote price', async () => {
    const { client, erp } = await startServerWithCopperCable();
    await saveQuote(erp);

    const order = await createOrder(client, QUOTE_ORDER);

    expect(order.lines[1]).toMatchObject({ unitPriceCents: 10_000, metalSurchargeCents: 0 });
  });
});

describe('PUT /integration/customers/{customerNumber}/prices', () => {
  it('names the first 20 invalid entries of a long list', async () => {
    const { erp } = await startSeededServer();
    const articlePrices = createPrices(100, 100).articlePrices.map((price, index) => ({
      ...price,
      priceUnit: 1 - (index % 2),
    }));

    const response = await savePrices(erp, { articlePrices });

    expect(listInvalidFields(response)).toEqual(
      Array.from({ length: 20 }, (_, index) => `articlePrices.${2 * index + 1}.priceUnit`),
    );
  });
});

describe('PricingService', () => {
  const { customerNumber } = LOGIN;

  it('shares one load between concurrent requests', async () => {
    const pricing = await createPricingService();

    const [first, second] = await Promise.all([
      pricing.loadPriceList(customerNumber),
      pricing.loadPriceList(customerNumber),
    ]);

    expect(second).toBe(first);
  });

  it('does not cache a list that is replaced while it loads', async () => {
    const pricing = await createPricingService();
    await pricing.replaceCustomerPrices(customerNumber, createPrices(50_000, 100));

    await Promise.all([
      pricing.loadPriceList(customerNumber),
      pricing.replaceCustomerPrices(customerNumber, createPrices(1, 200)),
    ]);

    expect(await pricing.loadPriceList(customerNumber)).toHaveProperty('pricesByArticleNumber.size', 1);
  });

  it('keeps only the later of two concurrent replacements', async () => {
    const pricing = await createPricingService();

    await Promise.all([
      pricing.replaceCustomerPrices(customerNumber, createPrices(5000, 100)),
      pricing.replaceCustomerPrices(customerNumber, createPrices(1, 200)),
    ]);

    const { pricesByArticleNumber } = await pricing.loadPriceList(customerNumber);
    expect([...pricesByArticleNumber]).toEqual([['0', { priceCents: 200, priceUnit: 1 }]]);
  });
});
