import { useAddresses } from '../address/use-addresses';
import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { useSupplierToday } from '../config/use-supplier-today';
import type { OrderDetails } from './order-request';
import { useDraftField } from './use-draft-field';

/** Falls back to the first address if none was chosen or the chosen one no longer exists. */
export function useDeliveryAddress(): Schemas['Address'] | undefined {
  const [addressId] = useDraftField('addressId');
  const { data: addresses = [] } = useAddresses();
  return addresses.find(({ id }) => id === addressId) ?? addresses[0];
}

/** A stored date that has passed counts as none. */
export function useRequestedDate(): string | null {
  const [requestedDate] = useDraftField('requestedDate');
  const today = useSupplierToday();
  return requestedDate !== null && requestedDate >= today ? requestedDate : null;
}

/** Returns the draft as the form shows it, or null while a delivery has no address. */
export function useOrderDetails(): OrderDetails | null {
  const [fulfilment] = useDraftField('fulfilment');
  const [reference] = useDraftField('reference');
  const [note] = useDraftField('note');
  const requestedDate = useRequestedDate();
  const branchId = useSelectedBranchId();
  const address = useDeliveryAddress();

  const details = { fulfilment, reference: reference.trim(), note: note.trim(), requestedDate };
  if (fulfilment === 'pickup') return { ...details, branchId, addressId: null };
  return address ? { ...details, branchId: null, addressId: address.id } : null;
}
