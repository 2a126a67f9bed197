import { TEST_LOGINS } from '@/dev/test-logins';

import { test } from './support/fixtures';

test('guest screens @content', async ({ app, captureScreen, openApp, t }) => {
  await openApp();
  await captureScreen('consent', t.signIn.privacyPolicy);
  await app.pressButton(t.signIn.consent.decline);
  await captureScreen('sign-in');
  await app.pressButton(t.signIn.becomeCustomer);
  await captureScreen('registration');
});

test('failed sign-in', async ({ app, captureScreen, network, openApp, t }) => {
  await openApp();
  await app.pressButton(t.signIn.consent.decline);
  await app.pressButton(t.signIn.submit);
  await captureScreen('sign-in-invalid', t.signIn.passwordRequired);

  await app.fillField(t.signIn.customerNumber, TEST_LOGINS.colleague.customerNumber);
  await app.fillField(t.signIn.username, TEST_LOGINS.colleague.username);
  await app.fillField(t.signIn.password, 'incorrect');
  await app.pressButton(t.signIn.submit);
  await captureScreen('sign-in-refused', t.errors.byCode.INVALID_CREDENTIALS);

  await network.injectFault('offline');
  await app.pressButton(t.signIn.submit);
  await captureScreen('sign-in-offline', t.signIn.unreachable);

  await network.injectFault('hang');
  await app.pressButton(t.signIn.submit);
  await captureScreen('sign-in-busy');
});

test('registration offline', async ({ app, captureScreen, network, openApp, t }) => {
  await network.injectFault('offline');
  await openApp();
  await app.pressButton(t.signIn.consent.decline);
  await app.pressButton(t.signIn.becomeCustomer);
  await captureScreen('registration-offline', t.errors.noConnection);
});

test('biometric unlock @content', async ({ app, captureScreen, device, openApp, signIn, t }) => {
  await openApp();
  await device.setState({ biometricType: 'face' });
  await signIn();
  await captureScreen('unlock-offer-dialog', t.signIn.biometricOffer.titles.face);
  await app.pressButton(t.signIn.biometricOffer.accept);
  await app.pressButton(t.account.title);
  await captureScreen('account-with-biometrics');

  await device.setState({ nextBiometricResults: ['failure', 'lockout'] });
  await openApp();
  await captureScreen('unlock', t.signIn.unlock.buttons.face);
  await app.pressButton(t.signIn.unlock.buttons.face);
  await captureScreen('unlock-failed', t.signIn.unlock.notRecognized);
  await app.pressButton(t.signIn.unlock.buttons.face);
  await captureScreen('unlock-password-fallback', t.signIn.signOutReasons.biometricsFailed);
});
