import type { Schemas } from '../api/api-types';
import type { KeyValueStorage } from '../device/device-adapters';
import type { UnresolvedScan } from '../scanner/unresolved-scan';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';
import type { OrderSubmission } from './order-submission';

export type UnitPrice = { unitPriceCents: number; priceUnit: number };

/** Holds what the cart needs to show a line without a connection. */
export type CartLine = {
  /** Unique in the cart. Lines with the same id merge. */
  id: string;
  articleNumber: string;
  name: string;
  imageUrl: string | null;
  unit: string;
  packSize: number;
  qty: number;
  /** The price that the user last saw. The server prices the order. */
  unitPriceCents: number;
  priceUnit: number;
  /** The share of `unitPriceCents`. */
  metalSurchargeCents: number;
  /** Set when a preview has changed the price. */
  previousPrice?: UnitPrice;
  /** From the last preview. The quantity changes between previews, so `getLineError` checks it. */
  previewError?: Exclude<Schemas['CartLineError'], 'invalidQuantity'>;
  /** Set on a line from an accepted quote, which keeps its quantity and price. */
  quote?: { id: string; number: string; lineId: string };
};

/** The parts share one storage key, so that one write completes an order or moves a scan to `lines`. */
export type CartState = { lines: CartLine[]; submission: OrderSubmission; scans: UnresolvedScan[] };

export type CartStore = PersistedStore<CartState>;

export function loadCartStore(userStorage: KeyValueStorage): Promise<CartStore> {
  return loadPersistedStore<CartState>(userStorage, {
    key: 'cart',
    version: 1,
    initialState: { lines: [], submission: { status: 'idle' }, scans: [] },
  });
}
