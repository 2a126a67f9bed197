import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const { breaker, cable, connector } = KNOWN_ARTICLES;

test.beforeEach(async ({ app, startSession, t }) => {
  await startSession();
  await app.fillCart([
    [cable, 150],
    [breaker, 24],
    [connector, 100],
  ]);
  await app.pressButton(t.cart.continueToCheckout);
});

test('checkout @content', async ({ app, captureScreen, t }) => {
  await captureScreen('checkout-delivery');
  await app.selectOption(t.cart.pickupIn('Kassel'));
  await captureScreen('checkout-pickup');
  await app.fillField(t.checkout.reference, 'K-1042 Auefeld');
  await app.pressButton(t.checkout.submit);
  await captureScreen('confirmation', t.checkout.placed.title);
});

test('delivery addresses', async ({ app, captureScreen, t }) => {
  await app.pressRow(t.checkout.deliveryAddress);
  await captureScreen('checkout-address-sheet');
  await app.closeSheet();
  await app.pressButton(t.checkout.addAddress);
  await captureScreen('checkout-new-address-sheet');
  await app.pressButton(t.checkout.addressForm.submit);
  await captureScreen('checkout-new-address-invalid', t.checkout.addressForm.cityRequired);
});

test('order refused and sent again', async ({ app, captureScreen, network, t }) => {
  await network.injectFault('refusal', /^\/orders$/);
  await app.pressButton(t.checkout.submit);
  await captureScreen('checkout-refused', t.checkout.refusedTitle);

  await network.injectFault('hang', /^\/orders$/);
  await app.pressButton(t.checkout.submit);
  await captureScreen('checkout-sending');
});

test('order with an unknown outcome', async ({ app, captureScreen, network, t }) => {
  await network.injectFault('serverError', /^\/orders/);
  await app.pressButton(t.checkout.submit);
  await captureScreen('checkout-outcome-unknown', t.checkout.unknownTitle);
  await network.clearRoutes();
  await captureScreen('checkout-not-received', t.checkout.notReceived.title);
  await app.openTab('home');
  await captureScreen('checkout-not-received-dialog', t.checkout.notReceived.title);
});

test('order whose response is lost', async ({ app, captureScreen, network, t }) => {
  await network.injectFault('dropResponse', /^\/orders/);
  await app.pressButton(t.checkout.submit);
  await app.waitForText(t.checkout.unknownTitle);
  await app.openTab('home');
  await network.clearRoutes();
  await captureScreen('checkout-placed-dialog', t.checkout.placed.title);
});
