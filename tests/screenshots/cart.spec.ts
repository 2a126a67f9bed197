import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const { breaker, cable, connector, discontinued, lowStock } = KNOWN_ARTICLES;

test.beforeEach(({ startSession }) => startSession());

test('cart @content', async ({ app, captureScreen, t }) => {
  await app.fillCart([
    [cable, 150],
    [lowStock, 24],
    [connector, 100],
  ]);
  await app.selectOption(t.cart.pickupIn('Kassel'));
  await captureScreen('cart');
});

test('emptying the cart', async ({ app, captureScreen, t }) => {
  await app.fillCart([
    [cable, 150],
    [breaker, 24],
    [connector, 100],
  ]);
  await app.pressButton(t.cart.removeNamed(connector.name));
  await captureScreen('cart-undo', t.common.undo);
  await app.pressButton(t.common.undo);
  await app.pressButton(t.cart.clearCart);
  await captureScreen('cart-clear-dialog');
  await app.pressButton(t.cart.confirmClear);
  await captureScreen('cart-empty', t.cart.emptyTitle);
});

test('cart without a preview', async ({ app, captureScreen, network, openApp, t }) => {
  await network.injectFault('hang', /^\/cart/);
  await app.fillCart([
    [cable, 150],
    [breaker, 24],
  ]);
  await captureScreen('cart-loading');
  await network.injectFault('serverError', /^\/cart/);
  await openApp('/cart');
  await captureScreen('cart-error', t.cart.previewFailed);
});

test('article discontinued after it was added', async ({ app, captureScreen, network, openApp, t }) => {
  await network.overrideResponse(/^\/products/, { isDiscontinued: false });
  await openApp(`/product/${discontinued.articleNumber}`);
  await app.pressRow(t.product.addToCart);
  await app.pressButton(t.product.viewCart);
  await captureScreen('cart-line-error', t.cart.replaceWithSuccessor);
});

test('price changed after the article was added', async ({ app, captureScreen, network, openApp, t }) => {
  await network.overrideResponse(/^\/products/, { netPriceCents: 6590 });
  await openApp(`/product/${cable.articleNumber}`);
  await app.pressRow(t.product.addToCart);
  await app.pressButton(t.product.viewCart);
  await captureScreen('cart-price-changed');
  await app.pressButton(t.cart.continueToCheckout);
  await app.pressButton(t.checkout.showPriceChanges);
  await captureScreen('checkout-price-changes-sheet');
});
