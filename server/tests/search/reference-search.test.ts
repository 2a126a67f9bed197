import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchByScanning } from './reference-search';
import { createProducts, createTestEngine } from './test-engine';

const SEED = 20_270_108;

type SearchResult = ReturnType<ReturnType<typeof createTestEngine>['search']>;

// No term is a prefix, a part or a synonym of another, so the reference needs no linguistic rules.
const TERMS = ['Kabel', 'Dose', '3x1,5', '5x1,5', '30mA', '300mA'];
const MANUFACTURERS = ['Norkab', 'Lumora', 'Leitwerk'];

function rarely<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
}

const productArbitrary = fc.record({
  name: fc.shuffledSubarray(TERMS, { minLength: 3 }).map((terms) => terms.join(' ')),
  manufacturer: fc.constantFrom('', ...MANUFACTURERS),
  categoryId: fc.constantFrom(null, 1, 2, 3, 4),
  attributes: fc.dictionary(fc.constantFrom('Farbe', 'Mantel'), fc.constantFrom('rot', 'grau')),
  listPriceCents: fc.option(fc.nat(2000)),
  priceUnit: fc.constantFrom(1, 100),
  discountGroup: fc.constantFrom(null, 'A', 'B'),
  metalCode: fc.constantFrom(null, null, 'CU', 'AL'),
  metalWeightKgPer1000Units: fc.constantFrom(4.3, 25.7),
  metalBasePriceCentsPer100Kg: fc.constant(15_000),
  isNew: fc.boolean(),
  isDiscontinued: rarely(fc.constant(true)).map(Boolean),
  isInStockAtBranch: fc.boolean(),
  isDeliverable: fc.boolean(),
});

const COPPER_QUOTATION = {
  metalCode: 'CU',
  priceCentsPer100Kg: 52_500,
  procurementBasisPoints: 100,
  updatedAt: '2027-03-15T09:00:00.000Z',
};

const priceListArbitrary = fc.record({
  discountBasisPointsByGroup: fc.map(fc.constantFrom('A', 'B'), fc.nat(10_000)),
  pricesByArticleNumber: fc.map(
    fc.integer({ min: 10_000_001, max: 10_000_060 }).map(String),
    fc.record({ priceCents: fc.integer({ min: 1, max: 2000 }), priceUnit: fc.constantFrom(1, 10) }),
  ),
  quotationsByMetalCode: fc.constant(new Map([['CU', COPPER_QUOTATION]])),
});

const requestArbitrary = fc.record({
  query: fc.option(
    fc.shuffledSubarray(TERMS, { minLength: 1, maxLength: 3 }).map((terms) => terms.join(' ')),
    { nil: undefined },
  ),
  sort: fc.constantFrom('priceAsc', 'priceDesc', 'articleNumber'),
  page: fc.constantFrom(1, 1, 2),
  size: fc.constantFrom(3, 30),
  filters: fc.record({
    categoryId: rarely(fc.constantFrom('1', '2', '4', '99')),
    manufacturers: rarely(fc.subarray([...MANUFACTURERS, 'Unknown'])),
    attributes: rarely(fc.subarray(['Farbe:rot', 'Farbe:grau', 'Farbe:lila', 'Mantel:rot'])),
    minPriceCents: rarely(fc.nat(800)),
    maxPriceCents: rarely(fc.integer({ min: 500, max: 3000 })),
    inStockAtBranch: rarely(fc.boolean()),
    deliverable: rarely(fc.boolean()),
    isNew: rarely(fc.boolean()),
  }),
});

function indexCounts(entries: { value: string; count: number }[]) {
  return Object.fromEntries(
    entries.filter(({ count }) => count > 0).map(({ value, count }) => [value, count]),
  );
}

function toReferenceFormat({ totalCount, productIds, facets }: SearchResult) {
  const attributeCounts = facets.attributes.flatMap(({ name, values }) =>
    values.map(({ value, count }) => ({ value: `${name}:${value}`, count })),
  );
  return {
    ...facets,
    totalCount,
    productIds,
    manufacturers: indexCounts(facets.manufacturers),
    categories: indexCounts(facets.categories.map(({ id, count }) => ({ value: id, count }))),
    attributes: indexCounts(attributeCounts),
  };
}

describe('the engine', () => {
  it('gives the hits, order and facets of a plain scan to two alternating customers', () => {
    const property = fc.property(
      fc.array(productArbitrary, { minLength: 40, maxLength: 60 }).map(createProducts),
      fc.tuple(priceListArbitrary, priceListArbitrary),
      fc.array(requestArbitrary, { minLength: 10, maxLength: 10 }),
      (products, priceLists, requests) => {
        const { search } = createTestEngine(products);
        for (const request of requests) {
          const results = priceLists.map((priceList) =>
            toReferenceFormat(search(request.query, request, priceList)),
          );

          expect(results).toEqual(
            priceLists.map((priceList) => searchByScanning(products, request, priceList)),
          );
        }
      },
    );

    fc.assert(property, { seed: SEED, numRuns: 60 });
  });

  it('reports only parts of the query as unmatched, whatever is typed', () => {
    const { search } = createTestEngine(['Kabel 3x1,5', 'Dose 19" weiß']);
    const piece = fc.oneof(
      fc.constantFrom(...TERMS, ' ', '-', '/', '"', '*', 'ß', 'İ'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    const property = fc.property(fc.string({ unit: piece, maxLength: 60, size: 'max' }), (query) => {
      const unmatchedTerms = search(query).partialMatches.flatMap((match) => match.unmatchedTerms);

      expect(unmatchedTerms.filter((term) => !query.includes(term))).toEqual([]);
    });

    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});
