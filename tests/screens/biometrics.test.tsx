import { act, screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';
import type { BiometricResult } from '@/lib/device/device-adapters';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import {
  enableBiometricUnlock,
  pressButton,
  submitSignIn,
  waitUntilTextIsGone,
} from '../support/user-actions';

const SIXTY_ONE_DAYS_MS = 61 * 24 * 60 * 60_000;

async function launchLockedApp() {
  const cart = [{ articleNumber: KNOWN_ARTICLES.breaker.articleNumber, qty: 1 }];
  const app = await launchApp({ url: '/account', cart, device: { biometricType: 'fingerprint' } });
  await enableBiometricUnlock();
  await app.relaunch();
  return app;
}

async function answerPrompts(app: Awaited<ReturnType<typeof launchApp>>, results: BiometricResult[]) {
  const { biometricPrompts } = app.device.recorded;
  for (const result of results) {
    const expectedPromptCount = biometricPrompts.length + 1;
    app.device.setNextBiometricResults([result]);
    await pressButton('Unlock with fingerprint');
    await waitFor(() => expect(biometricPrompts).toHaveLength(expectedPromptCount));
  }
}

describe('Biometric unlock', () => {
  it('is enabled by accepting the offer after the first sign-in', async () => {
    const app = await launchApp({ login: null, device: { biometricType: 'face' } });
    await submitSignIn(TEST_LOGINS.established);

    await pressButton('Turn on');
    await waitUntilTextIsGone('Unlock with your face?');
    await app.relaunch();

    expect(await screen.findByRole('button', { name: 'Unlock with face' })).toBeVisible();
  });

  it('is offered again to a user whom a colleague has replaced', async () => {
    const app = await launchLockedApp();
    await pressButton('Use password');
    await submitSignIn(TEST_LOGINS.colleague);
    await pressButton('Decline');
    await pressButton('Turn on');
    await waitUntilTextIsGone('Unlock with your fingerprint?');
    await act(() => app.services.session.signOut());

    await submitSignIn(TEST_LOGINS.established);

    expect(await screen.findByText('Unlock with your fingerprint?')).toBeVisible();
  });

  it('is unavailable without enrolment', async () => {
    await launchApp({ url: '/account' });

    expect(await screen.findByText('Set up a face or fingerprint on this device first')).toBeVisible();
  });

  it('works offline', async () => {
    const app = await launchLockedApp();
    await app.goOffline();

    await answerPrompts(app, ['success']);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  it('lets the user choose the password', async () => {
    await launchLockedApp();

    await pressButton('Use password');
    await submitSignIn(TEST_LOGINS.established);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  it.each<[string, BiometricResult[]]>([
    ['three failures', ['failure', 'failure', 'failure']],
    ['a lockout', ['lockout']],
  ])('falls back to the password after %s', async (_cause, results) => {
    const app = await launchLockedApp();

    await answerPrompts(app, results);

    expect(await screen.findByText('We could not recognise you. Sign in with your password.')).toBeVisible();
  });

  it('does not count a cancelled prompt as a failure', async () => {
    const app = await launchLockedApp();

    await answerPrompts(app, ['failure', 'failure', 'cancelled', 'success']);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  it('keeps the cart when an enrolment change forces a sign-in', async () => {
    const app = await launchLockedApp();
    app.device.changeEnrolment();

    await pressButton('Unlock with fingerprint');
    await screen.findByText(/fingerprints on this device have changed/);
    await submitSignIn(TEST_LOGINS.established);

    expect(await screen.findByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
  });

  it('requires a full sign-in when the refresh token has expired', async () => {
    const app = await launchLockedApp();
    await server.advanceClock(SIXTY_ONE_DAYS_MS);

    await answerPrompts(app, ['success']);

    expect(await screen.findByText(/^Your session has ended/)).toBeVisible();
  });
});
