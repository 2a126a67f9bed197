import type { Schemas } from '../api/api-types';

type Facets = Schemas['SearchFacets'];

/** One selectable manufacturer, attribute value or category. */
export type FacetFilter = {
  /** The query parameter of `GET /search` that takes `value`. */
  parameter: 'manufacturer' | 'attribute' | 'categoryId';
  value: string;
  /** Names the filter outside the sheet, where no facet title stands above it. */
  label: string;
};

export type FacetOption = { name: string; count: number; filter: FacetFilter };

export function listManufacturerOptions(manufacturers: Facets['manufacturers']): FacetOption[] {
  return manufacturers.map(({ value, count }) => ({
    name: value,
    count,
    filter: { parameter: 'manufacturer', value, label: value },
  }));
}

export function listAttributeOptions({ name, values }: Facets['attributes'][number]): FacetOption[] {
  return values.map(({ value, count }) => ({
    name: value,
    count,
    filter: { parameter: 'attribute', value: `${name}:${value}`, label: `${name}: ${value}` },
  }));
}

export function listCategoryOptions(categories: Facets['categories']): FacetOption[] {
  return categories.map(({ id, name, count }) => ({
    name,
    count,
    filter: { parameter: 'categoryId', value: id, label: name },
  }));
}
