import { QUOTES } from '@/dev/seed/commerce/quotes';
import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';
import { waitUntilRendered } from './support/wait-until-rendered';

const { cable } = KNOWN_ARTICLES;

test('cached screens offline', async ({ app, captureScreen, device, network, page, startSession, t }) => {
  await startSession();
  await app.openTab('catalog');
  await app.fillCart([[cable, 150]]);
  await waitUntilRendered(page, network);
  await network.injectFault('offline');
  await device.setState({ isConnected: false });

  await captureScreen('cart-offline', t.common.offline);
  await app.pressButton(t.cart.continueToCheckout);
  await captureScreen('checkout-offline', t.checkout.offline);
  await app.openTab('catalog');
  await captureScreen('catalog-offline');
  await app.openTab('watchLists');
  await captureScreen('watch-lists-offline');

  await app.openTab('home');
  await captureScreen('home-offline');
  await app.pressRow('LED lamps for the darker months');
  await captureScreen('offer-offline');
  await app.goBack();
  await app.pressRow(cable.articleNumber);
  await captureScreen('product-offline');

  await app.openTab('orders');
  await captureScreen('orders-offline');
  await app.pressRow('K-1038');
  await captureScreen('order-offline');

  await app.openTab('orders');
  await app.selectOption(t.quote.listTitle);
  await captureScreen('quotes-offline');
  await app.pressRow(QUOTES.open.number);
  await captureScreen('quote-offline');
});
