import { addCartItems, getProductLineId, removeCartLine, setCartLineQuantity } from '../cart/cart-actions';
import type { CartState, CartStore } from '../cart/cart-store';
import { isOrderable } from '../product/orderable-product';
import type { ProductPreview } from '../product/product-preview';
import { classifyProducts, type AddedResult, type Capture, type ScanResult } from './scan-result';
import type { UnresolvedScan } from './unresolved-scan';

/** Keeps a full cart and its scans under Android's 2 MB limit for one storage entry. */
const MAX_UNRESOLVED_SCAN_COUNT = 1000;

type AdditionResult =
  AddedResult | { outcome: 'notOrderable' | 'cartFull'; code: string; product: ProductPreview };

export function findScan(store: CartStore, code: string): UnresolvedScan | undefined {
  return store.getState().scans.find((scan) => scan.code === code);
}

function listOtherScans(store: CartStore, code: string): UnresolvedScan[] {
  return store.getState().scans.filter((scan) => scan.code !== code);
}

export function updateScan(store: CartStore, code: string, changes: Partial<UnresolvedScan>): void {
  store.setState(({ scans }) => ({
    scans: scans.map((scan) => (scan.code === code ? { ...scan, ...changes } : scan)),
  }));
}

export function removeScan(store: CartStore, code: string): void {
  store.setState({ scans: listOtherScans(store, code) });
}

/** Stores `scan`, summing the packs of equal codes. Returns false, and stores nothing, at the limit. */
export function enqueueScan(store: CartStore, scan: UnresolvedScan): boolean {
  const { scans } = store.getState();
  const storedScan = findScan(store, scan.code);
  if (storedScan) {
    updateScan(store, scan.code, { ...scan, packCount: storedScan.packCount + scan.packCount });
    return true;
  }
  if (scans.length >= MAX_UNRESOLVED_SCAN_COUNT) return false;
  store.setState({ scans: [...scans, scan] });
  return true;
}

/** `otherChanges` are stored in the same write, and only if the packs are added. */
export function addPacks(
  store: CartStore,
  { code, packCount }: Pick<UnresolvedScan, 'code' | 'packCount'>,
  product: ProductPreview,
  otherChanges?: Partial<CartState>,
): AdditionResult {
  if (!isOrderable(product)) return { outcome: 'notOrderable', code, product };
  const lineId = getProductLineId(product.articleNumber);
  const previousQty = store.getState().lines.find((line) => line.id === lineId)?.qty ?? 0;
  const outcome = addCartItems(store, [{ product, qty: packCount * product.packSize }], otherChanges);
  if (outcome === 'cartFull') return { outcome, code, product };
  return { outcome: 'added', code, product, previousQty, isCapped: outcome === 'capped' };
}

/** Adds the packs of `scan` and removes it in one write, so that a crash cannot lose or repeat them. */
export function moveScanToCart(
  store: CartStore,
  scan: UnresolvedScan,
  product: ProductPreview,
): AdditionResult {
  return addPacks(store, scan, product, { scans: listOtherScans(store, scan.code) });
}

/** Moves `scan` to the cart if `products` is one orderable product. Otherwise it records the reason. */
export function resolveScan(store: CartStore, scan: UnresolvedScan, products: ProductPreview[]): ScanResult {
  const lookup = classifyProducts(scan.code, products);
  if (lookup.outcome !== 'found') {
    updateScan(store, scan.code, { status: lookup.outcome, product: undefined });
    return lookup;
  }

  const addition = moveScanToCart(store, scan, lookup.product);
  if (addition.outcome !== 'added') {
    const { articleNumber, name } = lookup.product;
    updateScan(store, scan.code, { status: addition.outcome, product: { articleNumber, name } });
  }
  return addition;
}

function undoAddition(store: CartStore, { product, previousQty }: AddedResult): void {
  const lineId = getProductLineId(product.articleNumber);
  if (previousQty === 0) removeCartLine(store, lineId);
  else setCartLineQuantity(store, lineId, previousQty);
}

function removeOnePack(store: CartStore, code: string): void {
  const packCount = (findScan(store, code)?.packCount ?? 0) - 1;
  if (packCount > 0) updateScan(store, code, { packCount });
  else removeScan(store, code);
}

export function undoCapture(store: CartStore, capture: Capture): void {
  if (capture.outcome === 'added') undoAddition(store, capture);
  else removeOnePack(store, capture.code);
}
