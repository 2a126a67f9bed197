import { test } from './support/fixtures';

test('catalog @content', async ({ app, captureScreen, startSession }) => {
  await startSession();
  await app.openTab('catalog');
  await captureScreen('catalog');
  await app.pressRow('Cables and wires');
  await captureScreen('category');
  await app.pressRow('Installation cables');
  await app.pressRow('Sheathed cables');
  await captureScreen('category-products');
});

test('empty catalog', async ({ app, captureScreen, network, openApp, startSession, t }) => {
  await network.overrideResponse(/^\/categories/, { items: [] });
  await startSession();
  await app.openTab('catalog');
  await captureScreen('catalog-empty', t.catalog.emptyTitle);
  await openApp('/catalog/1');
  await captureScreen('category-not-found', t.catalog.unknownCategoryTitle);
});
