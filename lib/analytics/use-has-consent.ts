import { useSetting } from '../settings/use-setting';

export function useHasConsent(): boolean {
  return useSetting('installationId') !== null;
}
