import { useEffect } from 'react';

import { useHasConsent } from '../analytics/use-has-consent';
import { useAccountState } from '../session/use-session';
import { useUpdateUser } from './use-update-user';
import { useUser } from './use-user';

/** Records this device's biometric and consent choices on the user. The device's own values decide. */
export function useUserSettingsSync(): void {
  const user = useUser();
  const { mutate: updateUser } = useUpdateUser();
  const biometricEnabled = useAccountState('biometricUserId') === user.id;
  const trackingConsent = useHasConsent();
  const isRecorded = biometricEnabled === user.biometricEnabled && trackingConsent === user.trackingConsent;

  useEffect(() => {
    if (!isRecorded) updateUser({ biometricEnabled, trackingConsent });
  }, [biometricEnabled, isRecorded, trackingConsent, updateUser]);
}
