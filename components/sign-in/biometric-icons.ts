import type { IconName } from '@/design-system';
import type { BiometricType } from '@/lib/device/device-adapters';

export const BIOMETRIC_ICONS: Record<BiometricType, IconName> = {
  face: 'scan-outline',
  fingerprint: 'finger-print',
};
