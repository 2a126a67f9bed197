import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSelectedBranchId } from '../branch/use-branches';
import type { ProductPreview } from '../product/product-preview';
import { useUserServices } from '../services/services-context';
import { getBarcodeOptions } from './barcode-query';
import { findCachedProducts } from '../product/cached-products';

type BarcodeProductsQuery = Pick<UseQueryResult, 'error' | 'refetch'> & {
  data: ProductPreview[] | undefined;
};

/** Fetches the products of `code`. Until the server answers, `data` holds those from other cached responses. */
export function useBarcodeProducts(code: string): BarcodeProductsQuery {
  const { api, queryClient } = useUserServices();
  const { data, error, refetch } = useQuery(getBarcodeOptions(api, code, useSelectedBranchId()));
  return { data: data ?? findCachedProducts(queryClient, code), error, refetch };
}
