import { test } from './support/fixtures';

test.beforeEach(async ({ app, startSession, t }) => {
  await startSession();
  await app.pressButton(t.account.title);
});

test('account @content', async ({ app, captureScreen, t }) => {
  await captureScreen('account');
  await app.pressButton(t.account.changePassword);
  await captureScreen('password');
  await app.goBack();
  await app.pressButton(t.signIn.sendFeedback);
  await captureScreen('feedback');
});

test('account settings', async ({ app, captureScreen, page, t }) => {
  await app.pressRow(t.account.language);
  await captureScreen('account-language-sheet');
  await app.closeSheet();
  await app.pressButton(t.account.signOut);
  await captureScreen('account-sign-out-dialog');
  await app.pressButton(t.common.cancel);
  await page.getByRole('switch', { name: t.account.hidePrices }).click();
  await app.goBack();
  await captureScreen('home-prices-hidden');
});

test('password errors', async ({ app, captureScreen, network, t }) => {
  await app.pressButton(t.account.changePassword);
  await app.fillField(t.account.password.next, 'short');
  await app.pressButton(t.account.changePassword);
  await captureScreen('password-invalid', t.signIn.passwordRequired);

  await network.injectFault('offline');
  await app.fillField(t.account.password.current, 'current-password');
  await app.fillField(t.account.password.next, 'a-long-new-password');
  await app.pressButton(t.account.changePassword);
  await captureScreen('password-offline', t.errors.noConnection);
  await app.goBack();
  await captureScreen('account-offline');
});

test('feedback', async ({ app, captureScreen, network, t }) => {
  await app.pressButton(t.signIn.sendFeedback);
  await app.fillField(t.feedback.message, 'Hello');
  await app.pressButton(t.feedback.send);
  await captureScreen('feedback-invalid');
  await app.goBack();
  await captureScreen('feedback-discard-dialog', t.feedback.discardTitle);
  await app.pressButton(t.feedback.keepWriting);

  await network.injectFault('serverError', /^\/feedback/);
  await app.fillField(t.feedback.message, 'Please add the delivery note to each order.');
  await app.pressButton(t.feedback.send);
  await captureScreen('feedback-error', t.errors.byCode.INTERNAL_ERROR);

  await network.clearRoutes();
  await app.pressButton(t.feedback.send);
  await captureScreen('feedback-sent', t.feedback.thankYouTitle);
});
