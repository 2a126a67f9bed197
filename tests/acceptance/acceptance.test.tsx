import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { recordRequests } from '../support/request-log';
import { server } from '../support/test-server';
import {
  enableBiometricUnlock,
  enterText,
  pressButton,
  pressControl,
  waitUntilTextIsGone,
} from '../support/user-actions';

const { breaker, cable } = KNOWN_ARTICLES;
const CART = [{ articleNumber: cable.articleNumber, qty: 150 }];

async function searchFromHome(query: string) {
  await pressButton('Search products');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

async function addOpenProductToList(listName: string) {
  await pressButton('Add to watch list');
  await pressButton(new RegExp(`^${listName}`));
  await screen.findByText(`Added to “${listName}”`);
}

describe('Acceptance checks', () => {
  it('1. Biometric unlock opens Home without a password', async () => {
    const app = await launchApp({ url: '/account', device: { biometricType: 'face' } });
    await enableBiometricUnlock();
    await app.relaunch();

    await pressButton('Unlock with face');

    expect(await screen.findByText('New products')).toBeVisible();
  });

  it('2. Article number search ranks that article first', async () => {
    await launchApp();

    await searchFromHome('10231150');

    const [firstRow] = await screen.findAllByTestId('product-row');
    expect(firstRow).toHaveTextContent(/NYM-J 3×1\.5 mm², 50 m ring.*10231150/);
  });

  it('3. Filtering by manufacturer and branch stock leaves only matching rows', async () => {
    await launchApp();
    await searchFromHome('nym');
    await screen.findByText('90 results');

    await pressButton(/^Filter/);
    await pressControl('checkbox', /^Norkab/);
    await pressControl('switch', /^In stock at branch/);
    await pressButton('Show 17 results');

    expect(await screen.findByText('17 results')).toBeVisible();
    for (const row of screen.getAllByTestId('product-row'))
      expect(row).toHaveTextContent(/Norkab.* at Kassel/);
  });

  it('4. Barcode scan opens the product', async () => {
    const app = await launchApp({ device: { cameraPermission: 'granted' } });
    await pressButton('Scan a barcode');
    await waitFor(() => expect(app.device.isCameraMounted()).toBe(true));

    act(() => app.device.emitScannedCode(breaker.ean));

    expect(await screen.findByRole('heading', { name: 'Circuit breaker B16, 1-pole, 6 kA' })).toBeVisible();
  });

  it('5. Camera denied shows the explanation, the Settings button and manual entry', async () => {
    await launchApp({ device: { cameraPermission: 'denied' } });

    await pressButton('Scan a barcode');

    expect(await screen.findByText('Camera access is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(screen.getByLabelText('EAN or article number')).toBeVisible();
  });

  it('6. Pack-size rounding turns 120 into 150 with a note', async () => {
    await launchApp({ url: `/product/${cable.articleNumber}` });

    await enterText(/^Quantity of/, '120');
    fireEvent(screen.getByLabelText(/^Quantity of/), 'blur');

    expect(screen.getByLabelText(/^Quantity of/)).toHaveDisplayValue('150');
    expect(screen.getByText('Rounded up from 120 m: sold in packs of 50 m.')).toBeVisible();
  });

  it('7. Watch lists keep each change across a relaunch', async () => {
    const app = await launchApp({ url: '/watch-lists', login: await server.createCustomer() });
    await pressButton('Create a list');
    await enterText('List name', 'Site A');
    await pressButton('Create');
    await screen.findByRole('button', { name: 'Edit list' });

    await app.relaunch({ url: `/product/${cable.articleNumber}` });
    await addOpenProductToList('Site A');
    await app.relaunch({ url: `/product/${breaker.articleNumber}` });
    await addOpenProductToList('Site A');

    await app.relaunch({ url: '/watch-lists' });
    await pressButton(/^Site A, 2 items/);
    await pressButton('Edit list');
    await enterText('List name', 'Site B');
    await pressButton('Save');
    await waitUntilTextIsGone('List name');

    await app.relaunch({ url: '/watch-lists' });
    await pressButton(/^Site B, 2 items/);
    await pressButton('Edit list');
    await pressButton('Delete list');
    await pressButton('Delete');
    await screen.findByText('No watch lists yet');

    await app.relaunch({ url: '/watch-lists' });
    expect(await screen.findByText('No watch lists yet')).toBeVisible();
  });

  it('8. Pickup order is confirmed and listed as submitted', async () => {
    await launchApp({ url: '/cart', cart: CART });

    await pressControl('radio', 'Pickup in Kassel');
    await pressButton('Continue to checkout');
    await enterText('Reference', 'K-1042');
    await pressButton('Place order');

    expect(await screen.findByText('SO-100044')).toBeVisible();
    await pressControl('tab', 'Orders');
    expect(await screen.findByRole('button', { name: /K-1042/ })).toHaveTextContent(/SO-100044.*Submitted/);
  });

  it('9. Expired quote cannot be accepted', async () => {
    await launchApp({ url: '/orders' });

    await pressControl('radio', 'Quotes');
    await pressButton(/70-2260/);

    expect(await screen.findByRole('button', { name: 'Accept into cart' })).toBeDisabled();
    expect(screen.getByText('Expired')).toBeVisible();
  });

  it('10. Offline, cached orders are shown and submission is blocked', async () => {
    const app = await launchApp({ cart: CART });
    await app.waitUntilCached('K-1031 Bakery ovens');
    await app.goOffline();
    await app.relaunch();

    await pressControl('tab', 'Orders');
    expect(await screen.findByText('K-1031 Bakery ovens')).toBeVisible();
    await pressControl('tab', /^Cart/);
    await pressButton('Continue to checkout');

    expect(await screen.findByRole('button', { name: 'Place order' })).toBeDisabled();
    expect(
      screen.getByText('You are offline. Ordering needs a connection. Your cart is saved.'),
    ).toBeVisible();
  });

  it('11. Feedback of 5 characters is refused and not sent', async () => {
    await launchApp({ url: '/feedback' });
    const requests = recordRequests();

    await enterText('Message', 'Short');
    await pressButton('Send');

    expect(await screen.findByText('Write at least 10 characters.')).toBeVisible();
    expect(requests).not.toContain('POST /feedback');
  });
});
