import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const { connector, discontinued, noPrice, sharedEanFirst } = KNOWN_ARTICLES;
const UNKNOWN_EAN = '9520000000011';

test.beforeEach(({ startSession }) => startSession());

test('scanner @content', async ({ app, captureScreen, device, t }) => {
  await app.pressButton(t.scanner.open);
  await captureScreen('scanner', t.scanner.hints.lookup);
  await device.scanCode(UNKNOWN_EAN);
  await captureScreen('scanner-not-found', t.scanner.rejections.notFound.title);
  await app.selectOption(t.scanner.modes.capture);
  await device.scanCode(connector.ean);
  await captureScreen('scanner-quick-capture', t.common.undo);
});

test('camera denied @content', async ({ app, captureScreen, device, t }) => {
  await device.setState({ cameraPermission: 'denied' });
  await app.pressButton(t.scanner.open);
  await captureScreen('scanner-camera-denied', t.scanner.cameraDeniedTitle);
});

test('scans that need an action', async ({ app, captureScreen, device, network, t }) => {
  await app.pressButton(t.scanner.open);
  await device.scanCode(sharedEanFirst.ean);
  await captureScreen('scanner-pick-list-sheet', t.scanner.pickTitle);
  await app.closeSheet();

  await network.injectFault('hang');
  await device.scanCode(UNKNOWN_EAN);
  await captureScreen('scanner-loading', t.scanner.hints.busy);
  await app.pressButton(t.scanner.close);

  await network.injectFault('serverError');
  await app.pressButton(t.scanner.open);
  await device.scanCode(noPrice.ean);
  await captureScreen('scanner-error', t.scanner.lookupFailed);

  await network.clearRoutes();
  await app.selectOption(t.scanner.modes.capture);
  await device.scanCode(discontinued.ean);
  await captureScreen('scanner-not-orderable', t.scanner.discontinued);
});

test('quick capture offline', async ({ app, captureScreen, device, network, t }) => {
  await app.pressButton(t.scanner.open);
  await app.selectOption(t.scanner.modes.capture);
  await network.injectFault('offline');
  await device.scanCode(UNKNOWN_EAN);
  await app.waitForText(UNKNOWN_EAN);
  await device.scanCode(noPrice.ean);
  await captureScreen('scanner-offline', noPrice.ean);

  await app.pressButton(t.scanner.cartButton(0));
  await captureScreen('cart-scans-pending', t.scanner.unresolvedTitle);
  await network.clearRoutes();
  await captureScreen('cart-scans-unresolved', t.scanner.statuses.notOrderable);
});
