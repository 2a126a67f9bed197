import { useStore } from 'zustand';

import { useAppServices } from '../services/services-context';

export function useIsOffline(): boolean {
  return useStore(useAppServices().connectivityStore, (state) => state.isOffline);
}
