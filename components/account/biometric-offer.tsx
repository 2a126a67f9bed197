import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { useBiometricType } from '@/lib/session/use-biometric-type';
import { useAccountState } from '@/lib/session/use-session';
import { useUser } from '@/lib/user/use-user';

import { useEnableBiometrics } from './use-enable-biometrics';

/** Offers biometric unlock once to each user of a device that has biometrics. */
export function BiometricOffer(): ReactNode {
  const { session } = useAppServices();
  const { biometricOffer } = useI18n().t.signIn;
  const user = useUser();
  const offerUserIds = useAccountState('biometricOfferUserIds');
  const biometricType = useBiometricType();
  const enableBiometrics = useEnableBiometrics();

  function closeOffer(): void {
    session.accountStore.setState(({ biometricOfferUserIds }) => ({
      biometricOfferUserIds: [...biometricOfferUserIds, user.id],
    }));
  }

  if (!biometricType) return null;
  return (
    <ConfirmDialog
      isOpen={!offerUserIds.includes(user.id)}
      title={biometricOffer.titles[biometricType]}
      message={biometricOffer.message}
      confirmLabel={biometricOffer.accept}
      cancelLabel={biometricOffer.decline}
      isBusy={enableBiometrics.isPending}
      onConfirm={() => enableBiometrics.mutate(undefined, { onSettled: closeOffer })}
      onCancel={closeOffer}
    />
  );
}
