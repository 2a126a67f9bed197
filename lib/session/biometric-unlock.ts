import type { BiometricResult } from '../device/device-adapters';
import type { AppServices } from '../services/create-app-services';

const MAX_FAILED_PROMPT_COUNT = 3;

type BiometricServices = Pick<AppServices, 'device' | 'session'>;

export async function enableBiometricUnlock(
  { device, session }: BiometricServices,
  promptMessage: string,
): Promise<BiometricResult> {
  const result = await device.biometrics.enableUnlock(promptMessage);
  if (result === 'success') {
    // The device unlocks one user. A user who is replaced gets the offer again.
    await session.accountStore.setState(({ user, biometricUserId, biometricOfferUserIds }) => ({
      biometricUserId: user?.id ?? null,
      biometricOfferUserIds: biometricOfferUserIds.filter((userId) => userId !== biometricUserId),
    }));
  }
  return result;
}

export async function disableBiometricUnlock({ device, session }: BiometricServices): Promise<void> {
  await session.accountStore.setState({ biometricUserId: null });
  await device.biometrics.disableUnlock();
}

/** Shows one prompt, then resumes the session, stays locked or falls back to the password. */
export async function unlockWithBiometrics(
  services: BiometricServices,
  promptMessage: string,
): Promise<BiometricResult> {
  const { device, session } = services;
  const result = await device.biometrics.promptUnlock(promptMessage);

  switch (result) {
    case 'success':
      await session.accountStore.setState({ biometricFailureCount: 0 });
      await session.resumeSession();
      break;
    case 'failure': {
      const biometricFailureCount = session.accountStore.getState().biometricFailureCount + 1;
      await session.accountStore.setState({ biometricFailureCount });
      if (biometricFailureCount >= MAX_FAILED_PROMPT_COUNT) await session.signOut('biometricsFailed');
      break;
    }
    case 'lockout':
      await session.signOut('biometricsFailed');
      break;
    case 'enrolmentChanged':
      // The tokens go first: a stored session without a biometric user would resume unprotected.
      await session.signOut('enrolmentChanged');
      await disableBiometricUnlock(services);
      await session.accountStore.setState({ biometricOfferUserIds: [] });
      break;
    case 'cancelled':
      break;
  }
  return result;
}
