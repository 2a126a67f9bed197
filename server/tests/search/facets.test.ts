import { describe, expect, it } from 'vitest';
import { sortAttributeValues } from '../../src/search/results/sort-attribute-values';
import { createTestEngine } from './test-engine';

describe('facet counts', () => {
  const { search } = createTestEngine([
    { manufacturer: 'Norkab', categoryId: 2, attributes: { Farbe: 'grau' }, listPriceCents: 100 },
    { manufacturer: 'Norkab', categoryId: 3, attributes: { Farbe: 'rot' }, listPriceCents: 200 },
    { manufacturer: 'Lumora', categoryId: 4, attributes: { Farbe: 'grau' }, listPriceCents: 300 },
  ]);

  it("are not narrowed by the facet's own selection", () => {
    const { facets } = search('kabel', { filters: { manufacturers: ['Lumora'] } });

    expect(facets.manufacturers).toEqual([
      { value: 'Norkab', count: 2 },
      { value: 'Lumora', count: 1 },
    ]);
  });

  it("are narrowed by another facet's selection", () => {
    const { facets } = search('kabel', { filters: { attributes: ['Farbe:rot'] } });

    expect(facets.manufacturers).toEqual([{ value: 'Norkab', count: 1 }]);
  });

  it('include a selected value without matches', () => {
    const { facets } = search('kabel', { filters: { attributes: ['Länge:5 m'] } });

    expect(facets.attributes).toEqual([{ name: 'Länge', values: [{ value: '5 m', count: 0 }] }]);
  });

  it('include the subcategories of a selected category', () => {
    const { facets } = search('kabel', { filters: { categoryId: '1' } });

    expect(facets.categories).toContainEqual({ id: '1', name: 'Kabel', count: 2 });
  });

  it('give the price range without the price filter', () => {
    const { facets } = search('kabel', { filters: { maxPriceCents: 100 } });

    expect(facets.priceRange).toEqual({ minCents: 100, maxCents: 300 });
  });

  it('stay within the category when there is no query', () => {
    const { facets } = search(undefined, { filters: { categoryId: '1' } });

    expect(facets.categories.map(({ name }) => name)).toEqual(['Kabel', 'Mantelleitungen', 'Erdkabel']);
  });
});

describe('facet values', () => {
  it('are the 30 most frequent and the selected ones', () => {
    const { search } = createTestEngine(
      Array.from({ length: 40 }, (_, index) => ({ manufacturer: `Werk ${10 + index}` })),
    );

    const { facets } = search('kabel', { filters: { manufacturers: ['Werk 49'] } });

    expect(facets.manufacturers.slice(29).map(({ value }) => value)).toEqual(['Werk 39', 'Werk 49']);
  });

  it('can be selected when name and value contain a colon', () => {
    const { search } = createTestEngine([{ attributes: { 'Wandler: Verhältnis': '100:5' } }, 'Kabel']);

    expect(search('kabel', { filters: { attributes: ['Wandler: Verhältnis:100:5'] } }).productIds).toEqual([
      1,
    ]);
  });

  it.each([
    [['0,75 mm²', '1,5 mm²', '10 mm²']],
    [['30 mA', '0,3 A', '16 A', '6 kA']],
    [['2.25', '2.5', 'blau', 'M8', 'M20']],
  ])('sort as %j', (expectedValues) => {
    const entries = expectedValues.toReversed().map((value) => ({ value }));

    expect(sortAttributeValues(entries).map(({ value }) => value)).toEqual(expectedValues);
  });
});

function createAttributes(names: string, value: string) {
  return Object.fromEntries(names.split(' ').map((name) => [name, value]));
}

describe('attribute facets', () => {
  it('are the six that most matches have', () => {
    const { search } = createTestEngine([
      { attributes: createAttributes('A B C D E F G', '1') },
      { attributes: createAttributes('A B C D E F G', '2') },
      { attributes: createAttributes('B C D E F G', '2') },
    ]);

    expect(search('kabel').facets.attributes.map(({ name }) => name)).toEqual(['B', 'C', 'D', 'E', 'F', 'G']);
  });

  it('include those with a single value only to make up four', () => {
    const { search } = createTestEngine([
      { attributes: createAttributes('A B C D E F', '1') },
      { attributes: { F: '2' } },
    ]);

    expect(search('kabel').facets.attributes.map(({ name }) => name)).toEqual(['F', 'A', 'B', 'C']);
  });
});
