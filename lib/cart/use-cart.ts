import { useStore } from 'zustand';

import { useUserServices } from '../services/services-context';
import type { CartState } from './cart-store';

export function useCart<Selection>(selectState: (state: CartState) => Selection): Selection {
  return useStore(useUserServices().cartStore, selectState);
}
