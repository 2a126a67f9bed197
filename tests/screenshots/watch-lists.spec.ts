import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';

import { test } from './support/fixtures';

test('watch lists @content', async ({ app, captureScreen, startSession }) => {
  await startSession();
  await app.openTab('watchLists');
  await captureScreen('watch-lists');
  await app.pressRow('Flat, first fix');
  await captureScreen('watch-list');
});

test('editing a list', async ({ app, captureScreen, network, startSession, t }) => {
  await startSession();
  await app.openTab('watchLists');
  await app.pressRow('Van stock');
  await app.pressButton(t.watchList.editList);
  await captureScreen('watch-list-edit-sheet');
  await app.pressButton(t.watchList.deleteList);
  await captureScreen('watch-list-delete-dialog');
  await app.pressButton(t.common.cancel);

  await network.injectFault('refusal', /\/items/);
  await app.pressButton(t.product.increaseQuantityOf(KNOWN_ARTICLES.cable.name));
  await captureScreen('watch-list-edit-refused', t.watchList.refusal.title('Van stock'));
  await app.pressButton(t.common.ok);

  await network.injectFault('offline');
  await app.pressButton(t.watchList.removeNamed(KNOWN_ARTICLES.connector.name));
  await captureScreen('watch-list-offline', t.watchList.waitingToSync);
});

test('first list', async ({ app, captureScreen, network, openApp, startSession, t }) => {
  await startSession(TEST_LOGINS.newCustomer);
  await app.openTab('watchLists');
  await captureScreen('watch-lists-empty', t.watchList.emptyTitle);
  await app.pressButton(t.watchList.createFirstList);
  await captureScreen('watch-lists-create-sheet');

  await network.injectFault('hang', /^\/watchlists$/);
  await app.fillField(t.watchList.listName, 'Site A');
  await app.pressButton(t.watchList.create);
  await captureScreen('watch-list-empty', t.watchList.emptyListTitle);
  await openApp('/watch-lists/deleted');
  await captureScreen('watch-list-deleted', t.watchList.deletedTitle);
});
