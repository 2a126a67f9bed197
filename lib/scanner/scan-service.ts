import type { CartStore } from '../cart/cart-store';
import { startBackgroundTask } from '../connectivity/background-task';
import type { ProductPreview } from '../product/product-preview';
import type { UserContext } from '../services/core-services';
import { getBarcodeOptions } from './barcode-query';
import { findProductsWithTimeout } from './find-products';
import { addPacks, enqueueScan, findScan, resolveScan, updateScan } from './scan-actions';
import { classifyProducts, type ScanResult } from './scan-result';

export type ScanService = {
  /** Finds the products of `code` and changes nothing. */
  lookUpCode: (code: string, branchId: string) => Promise<ScanResult>;
  /** Adds one pack to the cart, or stores the scan if its product is not known in time. */
  captureCode: (code: string, branchId: string) => Promise<ScanResult>;
  retryScan: (code: string) => Promise<void>;
  /** Reports the result of each pending scan that resolves. Returns the unsubscribe function. */
  subscribeToResolution: (listener: (result: ScanResult) => void) => () => void;
};

/** Resolves the cart's pending scans in the background until the session ends. */
export function startScanService(context: UserContext, cartStore: CartStore): ScanService {
  const { api, queryClient, sessionSignal } = context;
  const listeners = new Set<(result: ScanResult) => void>();

  function fetchProducts(code: string, branchId?: string): Promise<ProductPreview[]> {
    return queryClient.fetchQuery(getBarcodeOptions(api, code, branchId));
  }

  async function resolvePendingScans(): Promise<void> {
    for (const { code } of cartStore.getState().scans.filter(({ status }) => status === 'pending')) {
      const products = await fetchProducts(code);
      if (sessionSignal.aborted) return;
      // The user can repeat or remove the scan during the request.
      const scan = findScan(cartStore, code);
      if (!scan) continue;
      const result = resolveScan(cartStore, scan, products);
      for (const listener of listeners) listener(result);
    }
  }

  const scheduleResolution = startBackgroundTask(context, resolvePendingScans);

  async function lookUpCode(code: string, branchId: string): Promise<ScanResult> {
    const request = fetchProducts(code, branchId);
    try {
      const products = (await findProductsWithTimeout(context, code, request)) ?? (await request);
      return classifyProducts(code, products);
    } catch (error) {
      return { outcome: 'requestFailed', code, error };
    }
  }

  async function captureCode(code: string, branchId: string): Promise<ScanResult> {
    const products = await findProductsWithTimeout(context, code, fetchProducts(code, branchId));
    const result: ScanResult = products ? classifyProducts(code, products) : { outcome: 'pending', code };
    const scan = { code, packCount: 1 };

    if (result.outcome === 'found') return addPacks(cartStore, scan, result.product);
    if (result.outcome !== 'pending' && result.outcome !== 'ambiguous') return result;
    if (!enqueueScan(cartStore, { ...scan, status: result.outcome })) return { outcome: 'queueFull', code };
    void scheduleResolution();
    return result;
  }

  function retryScan(code: string): Promise<void> {
    updateScan(cartStore, code, { status: 'pending' });
    return scheduleResolution();
  }

  function subscribeToResolution(listener: (result: ScanResult) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { lookUpCode, captureCode, retryScan, subscribeToResolution };
}
