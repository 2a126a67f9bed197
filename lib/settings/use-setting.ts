import { useStore } from 'zustand';

import { useAppServices } from '../services/services-context';
import type { Settings } from './settings-store';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppServices().settingsStore, (settings) => settings[key]);
}
