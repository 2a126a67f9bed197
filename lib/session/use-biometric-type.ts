import { useQuery } from '@tanstack/react-query';

import type { BiometricType } from '../device/device-adapters';
import { useAppServices } from '../services/services-context';

/** Returns null without enrolled biometrics, and undefined until the device has answered. */
export function useBiometricType(): BiometricType | null | undefined {
  const { device } = useAppServices();
  return useQuery({ queryKey: ['biometricType'], queryFn: device.biometrics.getAvailableType, staleTime: 0 })
    .data;
}
