import { concatenate } from '../collections/concatenate';
import type { SearchIndex } from '../indexing/search-index';
import type { Filters } from '../search-request';

/** Returns the products that a request without a query starts from: its category, or else the new products. */
export function listBrowsedProducts({ facets, products }: SearchIndex, { categoryId }: Filters): Uint32Array {
  if (categoryId === undefined) return products.newProducts;

  const subtreeIds = facets.categoriesById.get(categoryId)?.subtreeIds ?? [];
  return concatenate(subtreeIds.flatMap((id) => facets.categoriesById.get(id)?.productIndexes ?? []));
}
