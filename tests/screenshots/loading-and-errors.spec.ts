import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const CONTENT_PATH_PATTERN = /^\/(home|offers|categories|search|products|watchlists|orders|quotes)/;

/** No request succeeds, so the ids need not exist. */
const SCREEN_PATHS = {
  home: '/',
  offer: '/offers/1',
  'buy-again': '/buy-again',
  catalog: '/catalog',
  category: '/catalog/1',
  search: '/search?q=nym',
  product: `/product/${KNOWN_ARTICLES.cable.articleNumber}`,
  'watch-lists': '/watch-lists',
  'watch-list': '/watch-lists/1',
  orders: '/orders',
  order: '/orders/1',
  quote: '/quotes/1',
};

test('loading states', async ({ app, captureScreen, network, openApp, page, startSession, t }) => {
  await network.injectFault('hang', CONTENT_PATH_PATTERN);
  await startSession();
  await app.openTab('orders');
  await app.selectOption(t.quote.listTitle);
  await captureScreen('quotes-loading');

  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await openApp(path);
    await page.getByRole('progressbar', { name: t.common.loading }).waitFor();
    await captureScreen(`${name}-loading`);
  }
});

test('error states', async ({ app, captureScreen, network, openApp, startSession, t }) => {
  await network.injectFault('serverError', CONTENT_PATH_PATTERN);
  await startSession();
  await app.openTab('orders');
  await app.selectOption(t.quote.listTitle);
  await captureScreen('quotes-error', t.errors.unexpectedTitle);

  for (const [name, path] of Object.entries(SCREEN_PATHS)) {
    await openApp(path);
    await captureScreen(`${name}-error`, t.errors.unexpectedTitle);
  }
});

test('unknown links @content', async ({ captureScreen, openApp, startSession, t }) => {
  await startSession();
  await openApp('/unknown');
  await captureScreen('not-found', t.errors.unknownLink);
  await openApp('/product/99999999');
  await captureScreen('product-not-found', t.productDetail.notFound.title);
});

test.describe('render error', () => {
  test.use({ expectedErrorPattern: /Cannot read properties of null/ });

  test('recovery screen @content', async ({ captureScreen, network, openApp, startSession, t }) => {
    await startSession();
    await network.overrideResponse(/^\/products/, { imageUrls: null });
    await openApp(SCREEN_PATHS.product);
    await captureScreen('recovery', t.errors.crashMessage);
  });
});
