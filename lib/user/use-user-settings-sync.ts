import { useEffect, useEffectEvent } from 'react';

import { useAccountState } from '../session/use-session';
import { useSetting } from '../settings/use-setting';
import { useUpdateUser } from './use-update-user';
import { useUser } from './use-user';

/** Records this device's biometric and consent choices on the user. The device's own values decide. */
export function useUserSettingsSync(): void {
  const user = useUser();
  const updateUser = useUpdateUser();
  const isBiometricUnlockEnabled = useAccountState('biometricUserId') === user.id;
  const hasConsent = useSetting('installationId') !== null;

  const recordChoices = useEffectEvent((biometricEnabled: boolean, trackingConsent: boolean) => {
    if (biometricEnabled === user.biometricEnabled && trackingConsent === user.trackingConsent) return;
    updateUser.mutate({ biometricEnabled, trackingConsent });
  });

  useEffect(
    () => recordChoices(isBiometricUnlockEnabled, hasConsent),
    [isBiometricUnlockEnabled, hasConsent],
  );
}
