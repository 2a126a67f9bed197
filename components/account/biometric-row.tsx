import type { ReactNode } from 'react';

import { ListRow, SwitchRow } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { disableBiometricUnlock } from '@/lib/session/biometric-unlock';
import { useBiometricType } from '@/lib/session/use-biometric-type';
import { useAccountState } from '@/lib/session/use-session';
import { useUser } from '@/lib/user/use-user';

import { BIOMETRIC_ICONS } from '../sign-in/biometric-icons';
import { useEnableBiometrics } from './use-enable-biometrics';

export function BiometricRow(): ReactNode {
  const services = useAppServices();
  const { t } = useI18n();
  const user = useUser();
  const isEnabled = useAccountState('biometricUserId') === user.id;
  const biometricType = useBiometricType();
  const enableBiometrics = useEnableBiometrics();

  if (biometricType === null && !isEnabled) {
    return (
      <ListRow
        icon="finger-print"
        title={t.account.biometricUnlock}
        subtitle={t.account.biometricsUnavailable}
      />
    );
  }
  return (
    <SwitchRow
      icon={BIOMETRIC_ICONS[biometricType ?? 'fingerprint']}
      title={biometricType ? t.signIn.unlock.buttons[biometricType] : t.account.biometricUnlock}
      value={isEnabled}
      isBusy={enableBiometrics.isPending}
      onValueChange={(value) => (value ? enableBiometrics.mutate() : void disableBiometricUnlock(services))}
    />
  );
}
