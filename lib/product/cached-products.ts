import type { QueryClient } from '@tanstack/react-query';

import { normalizeGtin } from '@/domain/barcode-gtin';

import type { Schemas } from '../api/api-types';
import type { ProductPreview } from './product-preview';
import type { QueryRootKey } from '../query/query-keys';
import type { ListSnapshot } from '../watch-list/watch-list-queries';
import { getBarcodeKey } from '../scanner/barcode-query';

/** The query cache is untyped. The root of a query's key determines the type of its `data`. */
function selectProducts(rootKey: QueryRootKey, data: unknown): ProductPreview[] {
  switch (rootKey) {
    case 'home': {
      const { newProducts, buyAgain } = data as Schemas['Home'];
      return [...newProducts, ...buyAgain.map((item) => item.product)];
    }
    case 'offer':
      return (data as Schemas['OfferDetail']).products;
    case 'watchList':
      return (data as ListSnapshot).list?.items.flatMap((item) => item.product ?? []) ?? [];
    case 'product':
      return [data as Schemas['ProductDetail']];
    case 'barcode':
      return data as Schemas['ProductWithStock'][];
    default:
      return [];
  }
}

/** Returns the most recently fetched copy of every cached product. */
export function listCachedProducts(queryClient: QueryClient): ProductPreview[] {
  const productsByAge = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.state.data !== undefined })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap((query) => selectProducts(query.queryKey[0], query.state.data));
  return [...new Map(productsByAge.map((product) => [product.articleNumber, product])).values()];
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
