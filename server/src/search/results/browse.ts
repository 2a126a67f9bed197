import { concatenate } from '../collections/concatenate';
import type { FacetIndex } from '../indexing/facet-index';
import type { SearchIndex } from '../indexing/search-index';
import type { Filters } from '../search-request';

/** Returns the products that a request without a query starts from: its category, or else the new products. */
export function listBrowsedProducts({ facets, products }: SearchIndex, { categoryId }: Filters): Uint32Array {
  return categoryId === undefined ? products.newProducts : listCategoryProducts(facets, [categoryId]);
}

/** Includes the subcategories, and lists no product twice. */
export function listCategoryProducts(
  { categoriesById }: FacetIndex,
  categoryIds: readonly string[],
): Uint32Array {
  const subtreeIds = new Set(categoryIds.flatMap((id) => categoriesById.get(id)?.subtreeIds ?? []));
  return concatenate([...subtreeIds].flatMap((id) => categoriesById.get(id)?.productIndexes ?? []));
}
