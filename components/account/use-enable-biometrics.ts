import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/design-system';
import type { BiometricResult } from '@/lib/device/device-adapters';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { enableBiometricUnlock } from '@/lib/session/biometric-unlock';

export function useEnableBiometrics(): UseMutationResult<BiometricResult, Error, void> {
  const services = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: () => enableBiometricUnlock(services, t.signIn.unlock.prompt),
    onSettled: (result) => {
      if (result === 'success' || result === 'cancelled') return;
      showToast({ tone: 'error', message: t.signIn.biometricOffer.failed });
    },
  });
}
