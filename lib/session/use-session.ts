import { useStore } from 'zustand';

import { useAppServices } from '../services/services-context';
import type { AccountState } from './account-store';
import type { SessionState } from './session';

export function useSessionState<Key extends keyof SessionState>(key: Key): SessionState[Key] {
  return useStore(useAppServices().session.store, (state) => state[key]);
}

export function useAccountState<Key extends keyof AccountState>(key: Key): AccountState[Key] {
  return useStore(useAppServices().session.accountStore, (state) => state[key]);
}
