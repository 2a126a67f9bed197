import type { ProductPreview } from '../product/product-preview';
import type { UserContext } from '../services/core-services';
import { findCachedProducts } from '../product/cached-products';

/** The longest that a scan waits for the server before it falls back to the cache. */
const RESPONSE_TIMEOUT_MS = 1000;

/** Resolves to null if `request` fails or exceeds `timeoutMs`. The request continues. */
async function waitForResponse<Body>(request: Promise<Body>, timeoutMs: number): Promise<Body | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const body = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return body;
}

/**
 * Returns the products of `code` from `request` if it answers in time, else from the cache.
 * The server has priority, because only it knows every product that shares an EAN.
 */
export async function findProductsWithTimeout(
  { connectivityStore, queryClient }: UserContext,
  code: string,
  request: Promise<ProductPreview[]>,
): Promise<ProductPreview[] | undefined> {
  const timeoutMs = connectivityStore.getState().isOffline ? 0 : RESPONSE_TIMEOUT_MS;
  return (await waitForResponse(request, timeoutMs)) ?? findCachedProducts(queryClient, code);
}
