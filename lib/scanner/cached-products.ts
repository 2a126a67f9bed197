import type { QueryClient } from '@tanstack/react-query';

import { normalizeGtin } from '@/domain/barcode-gtin';

import type { Schemas } from '../api/api-types';
import type { ProductPreview } from '../product/product-preview';
import type { ListSnapshot } from '../watch-list/watch-list-queries';
import { getBarcodeKey } from './barcode-query';

type CachedResponse = { products: ProductPreview[]; updatedAt: number };

/** Returns the most recently fetched copy of every cached product. */
function listCachedProducts(queryClient: QueryClient): ProductPreview[] {
  function readResponses<Data>(
    rootKey: string,
    selectProducts: (data: Data) => ProductPreview[],
  ): CachedResponse[] {
    return queryClient.getQueriesData<Data>({ queryKey: [rootKey] }).map(([queryKey, data]) => ({
      products: data === undefined ? [] : selectProducts(data),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }));
  }

  const responses = [
    ...readResponses('home', (home: Schemas['Home']) => home.newProducts),
    ...readResponses('home', (home: Schemas['Home']) => home.buyAgain.map((item) => item.product)),
    ...readResponses('offer', (offer: Schemas['OfferDetail']) => offer.products),
    ...readResponses('watchList', ({ list }: ListSnapshot) => list?.items.map((item) => item.product) ?? []),
    ...readResponses('product', (product: Schemas['ProductDetail']) => [product]),
    ...readResponses('barcode', (products: ProductPreview[]) => products),
  ];
  const oldestFirst = responses
    .sort((first, second) => first.updatedAt - second.updatedAt)
    .flatMap((response) => response.products);
  return [...new Map(oldestFirst.map((product) => [product.articleNumber, product])).values()];
}

/** Returns undefined without a match. The catalog may hold further products with the same EAN. */
export function findCachedProducts(queryClient: QueryClient, code: string): ProductPreview[] | undefined {
  const gtin = normalizeGtin(code);
  const previousMatches = queryClient.getQueryData<ProductPreview[]>(getBarcodeKey(code)) ?? [];
  const articleNumbers = new Set([code, ...previousMatches.map((product) => product.articleNumber)]);
  const matches = listCachedProducts(queryClient).filter(
    (product) => articleNumbers.has(product.articleNumber) || product.ean.map(normalizeGtin).includes(gtin),
  );
  return matches.length > 0 ? matches : undefined;
}
