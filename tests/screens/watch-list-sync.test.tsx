import { act, screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';
import { prepareItems } from '@/lib/watch-list/prepare-items';
import type { WatchListItem } from '@/lib/watch-list/watch-list-edit';
import { getListKey, type ListSnapshot } from '@/lib/watch-list/watch-list-queries';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { getUserServices } from '../support/test-services';
import {
  enterText,
  pressButton,
  pressControl,
  submitSignIn,
  waitUntilTextIsGone,
} from '../support/user-actions';
import { createCustomerWithList } from '../support/watch-lists';

const { breaker, cable, connector } = KNOWN_ARTICLES;
const BREAKER_QUANTITY = `Quantity of ${breaker.name}`;

async function openList() {
  const customer = await createCustomerWithList([
    { ...cable, qty: 50 },
    { ...breaker, qty: 5 },
  ]);
  const app = await launchApp({ ...customer, device: { hasAndroidStorageLimits: true } });
  await screen.findByText(breaker.name);

  function enqueueItems(items: WatchListItem[]) {
    const { watchLists } = getUserServices(app.services);
    return watchLists.enqueueEdit({ type: 'setItems', list: customer.list, items: prepareItems(items) });
  }

  async function waitUntilSynced() {
    const { queueStore } = getUserServices(app.services).watchLists;
    await waitFor(() => expect(queueStore.getState().pendingEdits).toEqual([]));
  }

  return { ...customer, app, enqueueItems, waitUntilSynced };
}

async function createLargestBatch(): Promise<WatchListItem[]> {
  const api = await server.signIn();
  const product = await api.get('/products/{articleNumber}', {
    path: { articleNumber: breaker.articleNumber },
  });
  return Array.from({ length: 2000 }, (_, index) => ({
    articleNumber: String(90_000_000 + index),
    qty: 1,
    product,
  }));
}

describe('A watch-list edit made offline', () => {
  it('is marked as waiting to sync', async () => {
    const { app } = await openList();
    await app.goOffline();

    await enterText(BREAKER_QUANTITY, '20');

    expect(await screen.findByText('Waiting to sync')).toBeVisible();
  });

  it("merges with a tablet's addition although the queue replays twice", async () => {
    const { app, url, setItem, fetchQuantities, waitUntilSynced } = await openList();
    const { userStorage } = getUserServices(app.services);
    await app.goOffline();
    await pressButton(`Remove ${cable.name} from list`);
    await enterText(BREAKER_QUANTITY, '20');
    const storedQueue = String(await userStorage.getItem('watch-list-edits'));

    await app.relaunch({
      whileClosed: async () => {
        await app.goOnline();
        await setItem({ ...connector, qty: 100 });
      },
    });
    await waitUntilSynced();
    await app.relaunch({ url, whileClosed: () => userStorage.setItem('watch-list-edits', storedQueue) });
    await waitUntilSynced();

    expect(await fetchQuantities()).toEqual({ [breaker.articleNumber]: 20, [connector.articleNumber]: 100 });
  });

  it("loses to a tablet's later edit of the same item", async () => {
    const { app, url, setItem } = await openList();
    await app.goOffline();
    await enterText(BREAKER_QUANTITY, '20');

    await app.relaunch({
      url,
      whileClosed: async () => {
        await app.goOnline();
        await setItem({ ...breaker, qty: 7 });
      },
    });

    expect(await screen.findByDisplayValue('7')).toBeVisible();
  });

  it('is sent after sign-out and the next sign-in', async () => {
    const { app, login, fetchQuantities } = await openList();
    await app.goOffline();
    await enterText(BREAKER_QUANTITY, '20');
    await act(() => app.services.session.signOut());
    await app.goOnline();

    await submitSignIn(login);

    await waitFor(async () => expect(await fetchQuantities()).toHaveProperty(breaker.articleNumber, 20));
  });

  it('is not shown to the next user of the device', async () => {
    const app = await launchApp({ url: '/watch-lists' });
    await app.goOffline();
    await pressButton('New list');
    await enterText('List name', 'Unsent list');
    await pressButton('Create');
    await screen.findByText('This list is empty');
    await act(() => app.services.session.signOut());
    await app.goOnline();

    await submitSignIn(TEST_LOGINS.colleague);
    await pressButton('Decline');
    await pressControl('tab', 'Lists');

    expect(await screen.findByText('No watch lists yet')).toBeVisible();
  });
});

describe('A watch list that is too large for the response cache', () => {
  it('opens with its names and quantities after an offline relaunch', async () => {
    const { app, list, url } = await openList();
    const items = await createLargestBatch();
    await app.goOffline();
    app.services.queryClient.setQueryData<ListSnapshot>(getListKey(list.id), (snapshot) => ({
      ...snapshot,
      list: { ...snapshot.list, items },
    }));
    await app.waitUntilCached('90001999');

    await app.relaunch({ url });

    expect(await screen.findByText('2,000 items')).toBeVisible();
    expect(screen.getAllByText(breaker.name)[0]).toBeVisible();
  });
});

describe('The watch-list edit queue', () => {
  it('shows an acknowledged edit after an offline relaunch from a cache that lacks it', async () => {
    const { app, url, waitUntilSynced } = await openList();
    const { userStorage } = getUserServices(app.services);
    await app.waitUntilCached('"watchList"');
    const outdatedCache = String(await userStorage.getItem('response-cache'));
    await enterText(BREAKER_QUANTITY, '20');
    await waitUntilSynced();
    await app.goOffline();

    await app.relaunch({ url, whileClosed: () => userStorage.setItem('response-cache', outdatedCache) });

    expect(await screen.findByDisplayValue('20')).toBeVisible();
  });

  it('keeps an edit that the server answered with 500', async () => {
    const { app, fetchQuantities, waitUntilSynced } = await openList();
    await server.setFaults({ mode: 'serverError' });
    await enterText(BREAKER_QUANTITY, '20');
    await screen.findByText('Waiting to sync');

    await app.relaunch({ whileClosed: () => server.setFaults({}) });
    await waitUntilSynced();

    expect(await fetchQuantities()).toHaveProperty(breaker.articleNumber, 20);
  });

  it('names the refused item of a batch until the user dismisses the report', async () => {
    const { enqueueItems } = await openList();
    enqueueItems([
      { articleNumber: '00000000', name: 'Old fuse', qty: 1 },
      { ...connector, qty: 50 },
    ]);
    expect(await screen.findByText(/^Old fuse: we could not save this change/)).toBeVisible();

    await pressButton('OK');

    await waitUntilTextIsGone(/Old fuse/);
  });

  it('sends the edit behind a refused one', async () => {
    const { app, list, enqueueItems, fetchQuantities, waitUntilSynced } = await openList();

    getUserServices(app.services).watchLists.enqueueEdit({ type: 'renameList', list: { ...list, name: '' } });
    enqueueItems([{ ...breaker, qty: 20 }]);
    await waitUntilSynced();

    expect(await fetchQuantities()).toHaveProperty(breaker.articleNumber, 20);
  });

  it("stores 2,000 items within Android's storage limits", async () => {
    const { app, enqueueItems } = await openList();
    const items = await createLargestBatch();
    await app.waitUntilCached('"watchLists"');
    await app.goOffline();

    enqueueItems(items);
    await app.relaunch({ url: '/watch-lists' });

    expect(await screen.findByRole('button', { name: /^Site A, 2,?002 items/ })).toBeVisible();
  });

  it('refuses a batch that no longer fits into storage', async () => {
    const { app, enqueueItems } = await openList();
    const items = await createLargestBatch();
    await app.goOffline();

    const results = [enqueueItems(items), enqueueItems(items), enqueueItems(items)];

    expect(results).toEqual([true, true, false]);
  });
});
