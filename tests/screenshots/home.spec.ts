import { TEST_LOGINS } from '@/dev/test-logins';

import { test } from './support/fixtures';

const OFFER_TITLE = 'LED lamps for the darker months';

test('home @content', async ({ app, captureScreen, startSession, t }) => {
  await startSession();
  await captureScreen('home', t.home.newProducts);
  await app.pressRow(OFFER_TITLE);
  await captureScreen('offer');
  await app.goBack();
  await app.pressButton(t.home.seeAllBuyAgain);
  await captureScreen('buy-again');
  await app.goBack();
  await app.pressButton(t.home.changeBranch('Kassel'));
  await captureScreen('home-branch-sheet');
});

test('home of a new customer', async ({ captureScreen, openApp, startSession, t }) => {
  await startSession(TEST_LOGINS.newCustomer);
  await captureScreen('home-new-customer', t.home.newProducts);
  await openApp('/buy-again');
  await captureScreen('buy-again-empty', t.home.emptyBuyAgainTitle);
});

test('empty home', async ({ captureScreen, network, startSession, t }) => {
  await network.overrideResponse(/^\/home/, { offers: [], newProducts: [] });
  await startSession(TEST_LOGINS.newCustomer);
  await captureScreen('home-empty', t.home.emptyTitle);
});

test('empty offer', async ({ app, captureScreen, network, startSession, t }) => {
  await network.overrideResponse(/^\/offers/, { products: [] });
  await startSession();
  await app.pressRow(OFFER_TITLE);
  await captureScreen('offer-empty', t.home.emptyOfferTitle);
});

test('failed refresh', async ({ app, captureScreen, network, startSession, t }) => {
  await startSession();
  await app.waitForText(t.home.newProducts);
  await network.injectFault('serverError', /^\/home/);
  await app.pressButton(t.home.changeBranch('Kassel'));
  await app.selectOption('Fulda');
  await captureScreen('home-refresh-failed', t.common.retry);
});
