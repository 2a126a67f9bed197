import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { BIOMETRIC_ICONS } from '@/components/sign-in/biometric-icons';
import { Introduction } from '@/components/sign-in/introduction';
import { Spacer } from '@/components/sign-in/spacer';
import { Button, Notice, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { unlockWithBiometrics } from '@/lib/session/biometric-unlock';
import { useBiometricType } from '@/lib/session/use-biometric-type';
import { useAccountState } from '@/lib/session/use-session';

export default function UnlockScreen(): ReactNode {
  const services = useAppServices();
  const { t } = useI18n();
  const router = useRouter();
  const user = useAccountState('user');
  const biometricType = useBiometricType();
  const unlock = useMutation({ mutationFn: () => unlockWithBiometrics(services, t.signIn.unlock.prompt) });

  return (
    <Screen edges={['top', 'bottom']} width="form" isScrollable>
      <Spacer />
      <Introduction
        title={t.signIn.unlock.title}
        message={user ? `${user.companyName} · ${user.username}` : ''}
      />
      <Spacer />
      {unlock.data === 'failure' && <Notice tone="error" message={t.signIn.unlock.notRecognized} />}
      {biometricType === null && <Notice message={t.signIn.unlock.unavailable} />}
      {biometricType && (
        <Button
          label={t.signIn.unlock.buttons[biometricType]}
          icon={BIOMETRIC_ICONS[biometricType]}
          isBusy={unlock.isPending}
          onPress={() => unlock.mutate()}
        />
      )}
      <Button label={t.signIn.unlock.usePassword} variant="tonal" onPress={() => router.push('/sign-in')} />
    </Screen>
  );
}
