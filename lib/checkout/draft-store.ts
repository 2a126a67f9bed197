import type { Schemas } from '../api/api-types';
import type { KeyValueStorage } from '../device/device-adapters';
import { loadPersistedStore, type PersistedStore } from '../storage/persisted-store';

/** The checkout form. `fulfilment` and `addressId` carry over to the next order. */
export type CheckoutDraft = {
  fulfilment: Schemas['Fulfilment'];
  addressId: string | null;
  reference: string;
  note: string;
  /** `YYYY-MM-DD`, or null for as soon as possible. */
  requestedDate: string | null;
};

export type DraftStore = PersistedStore<CheckoutDraft>;

const EMPTY_ORDER_FIELDS = { reference: '', note: '', requestedDate: null };

export function loadDraftStore(userStorage: KeyValueStorage): Promise<DraftStore> {
  return loadPersistedStore<CheckoutDraft>(userStorage, {
    key: 'checkout-draft',
    version: 1,
    initialState: { fulfilment: 'delivery', addressId: null, ...EMPTY_ORDER_FIELDS },
  });
}

export function clearOrderFields(store: DraftStore): void {
  store.setState(EMPTY_ORDER_FIELDS);
}
