import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';

import { getContainedGtin } from '@/domain/barcode-gtin';

import type { ApiClient } from '../api/api-client';
import type { Schemas } from '../api/api-types';
import { PERSIST_RECENT } from '../query/cache-policy';

type Products = Schemas['ProductWithStock'][];

/** The key has no branch, so that a code still resolves offline after a change of branch. */
export function getBarcodeKey(code: string): QueryKey {
  return ['barcode', code];
}

/** A carton that the catalog does not list resolves to the item inside it. */
async function fetchProducts(api: ApiClient, code: string, branchId?: string): Promise<Products> {
  const { items } = await api.get('/products/by-ean/{code}', { path: { code }, query: { branchId } });
  const containedGtin = getContainedGtin(code);
  return items.length === 0 && containedGtin ? fetchProducts(api, containedGtin, branchId) : items;
}

export function getBarcodeOptions(
  api: ApiClient,
  code: string,
  branchId?: string,
): UseQueryOptions<Products> {
  return {
    queryKey: getBarcodeKey(code),
    queryFn: () => fetchProducts(api, code, branchId),
    ...PERSIST_RECENT,
  };
}
