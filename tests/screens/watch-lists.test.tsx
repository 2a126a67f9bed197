import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { getUserServices } from '../support/test-services';
import {
  enterText,
  pressButton,
  pressControl,
  setTabletWindow,
  waitUntilTextIsGone,
} from '../support/user-actions';
import { createCustomerWithList } from '../support/watch-lists';

const { breaker, cable, discontinued } = KNOWN_ARTICLES;
const ITEMS = [
  { ...cable, qty: 150 },
  { ...breaker, qty: 24 },
];

describe('Watch lists', () => {
  it('offers to create the first list, and opens it', async () => {
    await launchApp({ url: '/watch-lists', login: await server.createCustomer() });

    await pressButton('Create a list');
    await enterText('List name', 'Site A');
    await pressButton('Create');

    expect(await screen.findByText('This list is empty')).toBeVisible();
  });

  it('refuses a blank name', async () => {
    await launchApp({ url: '/watch-lists' });

    await pressButton('New list');
    await enterText('List name', '  ');
    await pressButton('Create');

    expect(await screen.findByText('Enter a name for the list.')).toBeVisible();
  });

  it('opens a list offline although the user never visited the tab', async () => {
    const { login } = await createCustomerWithList(ITEMS);
    const app = await launchApp({ login });
    await app.waitUntilCached('"watchList"');
    await app.goOffline();
    await app.relaunch({ url: '/watch-lists' });

    await pressButton('Site A, 2 items');

    expect(await screen.findByText(breaker.name)).toBeVisible();
  });

  it('keeps the selected list beside the overview when a tablet rotates', async () => {
    const { api, login } = await createCustomerWithList([]);
    await api.post('/watchlists', {
      body: { id: 'newest-list', name: 'Site B', editedAt: server.clock.now().toISOString() },
    });
    setTabletWindow();
    await launchApp({ login, url: '/watch-lists' });
    await pressButton(/^Site A/);

    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 820, height: 1180 } }));

    expect(await screen.findByRole('heading', { name: 'Site A' })).toBeVisible();
  });
});

describe('Watch list detail', () => {
  it('shows the total of the items that can be ordered', async () => {
    await launchApp(
      await createCustomerWithList([
        { ...breaker, qty: 10 },
        { ...discontinued, qty: 1 },
      ]),
    );

    expect(await screen.findByText('€71.00')).toBeVisible();
  });

  it('saves a typed quantity in whole packs', async () => {
    const customer = await createCustomerWithList(ITEMS);
    await launchApp(customer);

    await enterText(`Quantity of ${cable.name}`, '220');

    await waitFor(async () =>
      expect(await customer.fetchQuantities()).toHaveProperty(cable.articleNumber, 250),
    );
  });

  it('restores a removed item with its quantity on undo', async () => {
    await launchApp(await createCustomerWithList(ITEMS));
    await pressButton(`Remove ${breaker.name} from list`);
    await waitUntilTextIsGone(breaker.name);

    await pressButton('Undo');

    expect(await screen.findByLabelText(`Quantity of ${breaker.name}`)).toHaveDisplayValue('24');
  });

  it('adds one item to the cart with its quantity', async () => {
    const app = await launchApp(await createCustomerWithList(ITEMS));

    await pressButton(`Add ${breaker.name} to cart`);

    expect(getUserServices(app.services).cartStore.getState().lines).toMatchObject([{ qty: 24 }]);
  });

  it('adds all items to the cart', async () => {
    const app = await launchApp(await createCustomerWithList(ITEMS));

    await pressButton('Add all to cart');

    expect(getUserServices(app.services).cartStore.getState().lines).toMatchObject([
      { qty: 150 },
      { qty: 24 },
    ]);
  });

  it('warns when the branch has less than the listed quantity', async () => {
    await launchApp(await createCustomerWithList([{ articleNumber: '10424030', qty: 24 }]));

    expect(await screen.findByText('Only 12 pc in Kassel')).toBeVisible();
  });

  it('is shared as a CSV file', async () => {
    const app = await launchApp(await createCustomerWithList([{ articleNumber: '10231150', qty: 150 }]));

    await pressButton('Share as CSV');

    expect(app.device.recorded.sharedFiles).toMatchObject([
      { name: 'Site A.csv', text: expect.stringContaining('150,m,92.50') },
    ]);
  });

  it('lists a discontinued item as skipped', async () => {
    await launchApp(await createCustomerWithList([...ITEMS, { ...discontinued, qty: 1 }]));

    await pressButton('Add all to cart');

    expect(await screen.findByText('1 item not added')).toBeVisible();
  });

  it('keeps the list when the user cancels its deletion', async () => {
    await launchApp(await createCustomerWithList(ITEMS));
    await pressButton('Edit list');
    await pressButton('Delete list');

    await pressButton('Cancel');

    expect(await screen.findByText(breaker.name)).toBeVisible();
  });

  it('says that a colleague has deleted a cached list', async () => {
    const { api, list, login, url } = await createCustomerWithList(ITEMS);
    const app = await launchApp({ login });
    await app.waitUntilCached('"watchList"');
    await api.delete('/watchlists/{id}', {
      path: list,
      query: { editedAt: server.clock.now().toISOString() },
    });

    await app.relaunch({ url });

    expect(await screen.findByText('This list no longer exists')).toBeVisible();
  });
});

describe('Add to watch list', () => {
  const url = `/product/${breaker.articleNumber}`;

  it('adds a product to an existing list', async () => {
    const { login, fetchQuantities } = await createCustomerWithList([]);
    await launchApp({ login, url });
    await pressButton('Add to watch list');

    await pressButton(/^Site A/);

    await waitFor(async () => expect(await fetchQuantities()).toEqual({ [breaker.articleNumber]: 1 }));
  });

  it('marks a list that already holds the product', async () => {
    const { login } = await createCustomerWithList(ITEMS);
    await launchApp({ login, url });

    await pressButton('Add to watch list');

    expect(await screen.findByText('Already on this list')).toBeVisible();
  });

  it('creates a list with the product while offline', async () => {
    const app = await launchApp({ login: await server.createCustomer(), url });
    await pressButton('Add to watch list');
    await app.goOffline();

    await pressButton('New list');
    await enterText('List name', 'Site B');
    await pressButton('Create and add');
    await pressControl('tab', 'Lists');

    expect(await screen.findByRole('button', { name: 'Site B, 1 item, Waiting to sync' })).toBeVisible();
  });
});
