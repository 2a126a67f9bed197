import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

import type { Schemas } from '../api/api-types';

/** What a list row knows about a product. Product detail shows it until its own data arrives. */
export type ProductPreview = Schemas['Product'] & { stock?: Schemas['StockInfo'] };

function getPreviewKey(articleNumber: string): QueryKey {
  return ['productPreview', articleNumber];
}

export function setProductPreview(queryClient: QueryClient, product: ProductPreview): void {
  queryClient.setQueryData(getPreviewKey(product.articleNumber), product);
}

export function getProductPreview(
  queryClient: QueryClient,
  articleNumber: string,
): ProductPreview | undefined {
  return queryClient.getQueryData(getPreviewKey(articleNumber));
}

export function getProductHref(articleNumber: string): Href {
  return { pathname: '/product/[articleNumber]', params: { articleNumber } };
}

/** Returns a stable function that opens Product detail at once, from the caller's data. */
export function useOpenProduct(): (product: ProductPreview) => void {
  const queryClient = useQueryClient();
  const router = useRouter();
  return useCallback(
    (product) => {
      setProductPreview(queryClient, product);
      router.push(getProductHref(product.articleNumber));
    },
    [queryClient, router],
  );
}
