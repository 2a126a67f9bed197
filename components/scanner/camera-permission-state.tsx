import type { ReactNode } from 'react';

import { EmptyState } from '@/design-system';
import type { CameraPermission } from '@/lib/device/device-adapters';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

/** Explains a missing camera permission: behind the system's dialog, and after a refusal. */
export function CameraPermissionState({ permission }: { permission: CameraPermission | null }): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t.scanner.cameraRequestTitle}
        message={t.scanner.cameraPurpose}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <EmptyState
      icon="camera-outline"
      title={t.scanner.cameraDeniedTitle}
      message={`${t.scanner.cameraPurpose} ${t.scanner.cameraDeniedAdvice}`}
      action={{ label: t.scanner.openSettings, onPress: () => void device.openSettings() }}
    />
  );
}
