import { test } from './support/fixtures';

const MATERIAL_LIST = ['120m 10231150', '10x LS B16', 'lever connector 3-way, 2 packs', '5x 99999999'].join(
  '\n',
);

test.beforeEach(async ({ app, startSession, t }) => {
  await startSession();
  await app.openTab('cart');
  await app.pressButton(t.cart.quickOrder);
});

test('quick order @content', async ({ app, captureScreen, t }) => {
  await captureScreen('quick-order');
  await app.fillField(t.quickOrder.materialList, MATERIAL_LIST);
  await app.pressButton(t.quickOrder.findArticles);
  await captureScreen('quick-order-review', t.quickOrder.editList);
});

test('correcting rows', async ({ app, captureScreen, page, t }) => {
  await app.fillField(t.quickOrder.materialList, MATERIAL_LIST);
  await app.pressButton(t.quickOrder.findArticles);
  await app.pressRow(t.quickOrder.choose('10'));
  await page.getByRole('checkbox', { name: t.quickOrder.groups.notFound }).click();
  await captureScreen('quick-order-not-found');
  await app.pressButton(t.quickOrder.correct);
  await captureScreen('quick-order-correction');
  await app.pressButton(t.quickOrder.editList);
  await captureScreen('quick-order-discard-dialog', t.quickOrder.discardTitle);
});

test('list without a response', async ({ app, captureScreen, network, t }) => {
  await app.fillField(t.quickOrder.materialList, MATERIAL_LIST);
  await network.injectFault('serverError');
  await app.pressButton(t.quickOrder.findArticles);
  await captureScreen('quick-order-error', t.errors.byCode.INTERNAL_ERROR);
  await network.injectFault('offline');
  await app.pressButton(t.quickOrder.findArticles);
  await captureScreen('quick-order-offline', t.quickOrder.offline);
  await network.injectFault('hang');
  await app.pressButton(t.quickOrder.findArticles);
  await captureScreen('quick-order-loading', t.quickOrder.findingArticles);
});
