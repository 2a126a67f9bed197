import { QUOTES } from '@/dev/seed/commerce/quotes';
import { TEST_LOGINS } from '@/dev/test-logins';

import { test } from './support/fixtures';

test('orders and quotes @content', async ({ app, captureScreen, startSession, t }) => {
  await startSession();
  await app.openTab('orders');
  await captureScreen('orders');
  await app.pressRow('K-1038');
  await captureScreen('order');

  await app.openTab('orders');
  await app.selectOption(t.quote.listTitle);
  await captureScreen('quotes');
  await app.pressRow(QUOTES.open.number);
  await captureScreen('quote');
});

test('no orders or quotes @content', async ({ app, captureScreen, startSession, t }) => {
  await startSession(TEST_LOGINS.newCustomer);
  await app.openTab('orders');
  await captureScreen('orders-empty', t.order.emptyTitle);
  await app.selectOption(t.quote.listTitle);
  await captureScreen('quotes-empty', t.quote.emptyTitle);
});

test('finding and repeating an order', async ({ app, captureScreen, startSession, t }) => {
  await startSession();
  await app.openTab('orders');
  await app.submitSearch('zzzqq');
  await captureScreen('orders-no-match', t.order.noMatchTitle);
  await app.submitSearch('Car park');
  await app.pressRow(t.order.statuses.cancelled);
  await captureScreen('order-cancelled');
  await app.goBack();

  await app.submitSearch('Bakery ovens');
  await app.pressRow('K-1031');
  await app.pressButton(t.order.reorder);
  await captureScreen('order-skipped-items-sheet', t.product.skippedTitle(1));
});

test('closing a quote', async ({ app, captureScreen, startSession, t }) => {
  await startSession();
  await app.openTab('orders');
  await app.selectOption(t.quote.listTitle);
  await app.pressRow(QUOTES.openPastDate.number);
  await captureScreen('quote-expired');
  await app.goBack();

  await app.pressRow(QUOTES.open.number);
  await app.pressButton(t.quote.decline);
  await captureScreen('quote-decline-dialog');
  await app.pressButton(t.common.cancel);
  await app.pressButton(t.quote.accept);
  await app.pressButton(t.product.viewCart);
  await captureScreen('cart-quote');
});
