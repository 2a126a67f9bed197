import { useStore } from 'zustand';

import { useUserServices } from '../services/services-context';
import type { CheckoutDraft } from './draft-store';

/** Like `useState`, for one field of the stored checkout draft. */
export function useDraftField<Name extends keyof CheckoutDraft>(
  name: Name,
): [CheckoutDraft[Name], (value: CheckoutDraft[Name]) => void] {
  const { draftStore } = useUserServices().checkout;
  const value = useStore(draftStore, (draft) => draft[name]);
  return [value, (newValue) => draftStore.setState({ [name]: newValue })];
}
