import { type FacetIndex, FacetIndexBuilder } from './facet-index';
import { type PriceIndex, PriceIndexBuilder } from './price-index';
import { type ProductColumns, ProductColumnsBuilder } from './product-columns';
import type { IndexedCategory, IndexedProduct } from './read-catalog';
import type { TextIndex } from './text-index';
import { TextIndexBuilder } from './text-index-builder';

export type SearchIndex = {
  products: ProductColumns;
  text: TextIndex;
  facets: FacetIndex;
  prices: PriceIndex;
};

/** `products` must be sorted by article number. */
export function buildSearchIndex(
  products: Iterable<IndexedProduct>,
  categories: readonly IndexedCategory[],
): SearchIndex {
  const columns = new ProductColumnsBuilder();
  const text = new TextIndexBuilder();
  const facets = new FacetIndexBuilder(categories);
  const prices = new PriceIndexBuilder();

  let productIndex = 0;
  for (const product of products) {
    columns.addProduct(product, productIndex);
    text.addProduct(product);
    facets.addProduct(product, productIndex);
    prices.addProduct(product);
    productIndex += 1;
  }
  return { products: columns.build(), text: text.build(), facets: facets.build(), prices: prices.build() };
}
