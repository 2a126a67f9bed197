import { listManufacturerOptions, type FacetFilter } from './facets';
import {
  collapseOptions,
  countActiveFilters,
  hasEffectiveOption,
  NO_FILTERS,
  toggleFacetFilter,
} from './search-filters';

function createFilter(parameter: FacetFilter['parameter'], value: string) {
  return { parameter, value, label: value };
}

function createOptions(countsByName: Record<string, number>) {
  return listManufacturerOptions(Object.entries(countsByName).map(([value, count]) => ({ value, count })));
}

describe('toggleFacetFilter', () => {
  it('adds a second manufacturer', () => {
    const filters = toggleFacetFilter([createFilter('manufacturer', 'A')], createFilter('manufacturer', 'B'));

    expect(filters).toMatchObject([{ value: 'A' }, { value: 'B' }]);
  });

  it('replaces the category', () => {
    const filters = toggleFacetFilter([createFilter('categoryId', '1')], createFilter('categoryId', '2'));

    expect(filters).toMatchObject([{ value: '2' }]);
  });

  it('removes an active filter', () => {
    expect(toggleFacetFilter([createFilter('categoryId', '1')], createFilter('categoryId', '1'))).toEqual([]);
  });
});

describe('countActiveFilters', () => {
  it('counts both price bounds as one filter', () => {
    expect(countActiveFilters({ ...NO_FILTERS, priceRange: { minCents: 0, maxCents: 500 } })).toBe(1);
  });
});

describe('collapseOptions', () => {
  const options = createOptions({ A: 1, B: 5, C: 2, D: 9, E: 4, F: 7, G: 8, H: 6 });

  it('keeps the six most frequent options in their order', () => {
    expect(collapseOptions(options, []).map(({ name }) => name)).toEqual(['B', 'D', 'E', 'F', 'G', 'H']);
  });

  it('keeps a rare option that is selected', () => {
    const collapsedOptions = collapseOptions(options, [createFilter('manufacturer', 'A')]);

    expect(collapsedOptions.map(({ name }) => name)).toContain('A');
  });
});

describe('hasEffectiveOption', () => {
  const options = createOptions({ A: 5 });

  it('is false if all results share the only value', () => {
    expect(hasEffectiveOption(options, NO_FILTERS, 5)).toBe(false);
  });

  it('is true if some results lack the only value', () => {
    expect(hasEffectiveOption(options, NO_FILTERS, 6)).toBe(true);
  });

  it('is true if the only value is selected', () => {
    const filters = { ...NO_FILTERS, facetFilters: [createFilter('manufacturer', 'A')] };

    expect(hasEffectiveOption(options, filters, 5)).toBe(true);
  });
});
