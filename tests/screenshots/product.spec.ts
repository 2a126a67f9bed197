import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const { cable, discontinued, noImage, noPrice, nonStock } = KNOWN_ARTICLES;

const SPECIAL_ARTICLES = {
  'product-discontinued': discontinued,
  'product-lead-time': nonStock,
  'product-price-on-request': noPrice,
  'product-without-image': noImage,
};

test.beforeEach(async ({ app, startSession, t }) => {
  await startSession();
  await app.openTab('catalog');
  await app.pressButton(t.search.fieldLabel);
});

test('product @content', async ({ app, captureScreen, t }) => {
  await app.submitSearch('norkab nym 3x1,5');
  await app.pressRow(cable.articleNumber);
  await app.fillField(t.product.quantityOf(cable.name), '120');
  await captureScreen('product');

  await app.pressRow(t.productDetail.otherBranches);
  await captureScreen('product-branch-stock-sheet');
  await app.closeSheet();
  await app.pressButton(t.productDetail.surcharge.details);
  await captureScreen('product-surcharge-sheet');
});

test('adding a product', async ({ app, captureScreen, t }) => {
  await app.submitSearch(cable.articleNumber);
  await app.pressRow(cable.articleNumber);
  await app.pressButton(t.productDetail.addToWatchList);
  await captureScreen('product-watch-list-sheet');
  await app.pressButton(t.watchList.newList);
  await app.pressButton(t.watchList.createAndAdd);
  await captureScreen('product-watch-list-sheet-invalid', t.watchList.listNameRequired);
  await app.closeSheet();
  await app.pressRow(t.product.addToCart);
  await captureScreen('product-added', t.product.viewCart);
});

test('special articles', async ({ app, captureScreen }) => {
  for (const [name, { articleNumber }] of Object.entries(SPECIAL_ARTICLES)) {
    await app.submitSearch(articleNumber);
    await app.pressRow(articleNumber);
    await captureScreen(name);
    await app.goBack();
  }
});

test('article data @content', async ({ app, captureScreen, openApp, t }) => {
  await openApp(`/product/${KNOWN_ARTICLES.breaker.articleNumber}`);
  await captureScreen('product-from-link', t.productDetail.technicalData);
  await app.scrollToText(t.productDetail.listPrice);
  await captureScreen('product-data');
});
