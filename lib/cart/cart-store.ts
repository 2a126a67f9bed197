import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';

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
  /** Set on a line from an accepted quote, which keeps its quantity and price. */
  quote?: { id: string; number: string; lineId: string };
};

export type CartState = { lines: CartLine[] };

export type CartStore = PersistedStore<CartState>;

export function loadCartStore(userStorage: KeyValueStorage): Promise<CartStore> {
  return loadPersistedStore<CartState>(userStorage, { key: 'cart', version: 1, initialState: { lines: [] } });
}
