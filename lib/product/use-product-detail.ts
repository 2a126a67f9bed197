import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '../api/api-types';
import { getProductPreview, type ProductPreview } from './product-preview';
import { useProduct } from './use-product';
import { useStock, type StockQuery } from './use-stock';

type ProductDetailState = {
  /** The fetched product, or the list row's data until that arrives. */
  product: (ProductPreview & Partial<Schemas['ProductDetail']>) | undefined;
  productQuery: UseQueryResult<Schemas['ProductDetail']>;
  stockQuery: StockQuery;
};

/** Fetches a product and its stock in parallel. The caller needs `articleNumber` as its `key`. */
export function useProductDetail(articleNumber: string): ProductDetailState {
  const queryClient = useQueryClient();
  const [preview] = useState(() => getProductPreview(queryClient, articleNumber));
  const productQuery = useProduct(articleNumber);
  const stockQuery = useStock(articleNumber);

  // A detail cached days ago must not replace the price of a row that was fetched just now.
  const isPreviewNewer = Date.parse(preview?.stock?.fetchedAt ?? '') > productQuery.dataUpdatedAt;
  const newestData = isPreviewNewer && productQuery.isStale ? preview : (productQuery.data ?? preview);
  const product = newestData && { ...productQuery.data, ...newestData, stock: preview?.stock };

  return { product, productQuery, stockQuery };
}
