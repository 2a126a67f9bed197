import { screen, waitFor } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';

import { LOOKUP_PATH, openScanner, UNKNOWN_EAN } from '../support/scanner';
import { server } from '../support/test-server';
import { pressButton, pressControl } from '../support/user-actions';
import { createCustomerWithList } from '../support/watch-lists';

const { breaker, cable, connector, discontinued, noPrice, sharedEanFirst, sharedEanSecond } = KNOWN_ARTICLES;

/** The default customer has no order history, so Home caches no products to buy again. */
async function openQuickCapture(options: Parameters<typeof openScanner>[0] = {}) {
  const scanner = await openScanner({ login: TEST_LOGINS.newCustomer, ...options });
  await pressControl('radio', 'Quick capture');
  return scanner;
}

async function captureTwiceOffline(code: string) {
  const scanner = await openQuickCapture();
  await scanner.app.goOffline();
  await scanner.scanCode(code);
  await scanner.scanCode(code);
  await screen.findByText(/^2 packs saved/);
  return scanner;
}

describe('Quick capture', () => {
  it('adds and vibrates again only after the code has left the view', async () => {
    const { app, emitFrames, getCartQuantities } = await openQuickCapture();
    const offsetsMs = [...Array.from({ length: 60 }, (_, index) => index * 33), 4000];

    emitFrames(offsetsMs.map((offsetMs) => ({ code: connector.ean, offsetMs })));

    await waitFor(() => expect(getCartQuantities()).toEqual({ [connector.articleNumber]: 100 }));
    expect(app.device.recorded.haptics).toEqual(['success', 'success']);
  });

  it('adds two alternating codes once each', async () => {
    const { emitFrames, getCartQuantities } = await openQuickCapture();
    const codes = [breaker.ean, cable.ean, breaker.ean, cable.ean];

    emitFrames(codes.map((code, index) => ({ code, offsetMs: index * 300 })));

    await waitFor(() =>
      expect(getCartQuantities()).toEqual({ [breaker.articleNumber]: 1, [cable.articleNumber]: 50 }),
    );
  });

  it('updates the line total with the stepper', async () => {
    const { scanCode } = await openQuickCapture();
    await scanCode(breaker.ean);

    await pressButton(`Increase quantity of ${breaker.name}`);

    expect(await screen.findByText('€8.52')).toBeOnTheScreen();
  });

  it.each([
    ['a new line', [], {}],
    ['an existing line', [{ ...cable, qty: 150 }], { [cable.articleNumber]: 150 }],
  ])('undoes the addition to %s', async (_description, cart, expectedQuantities) => {
    const { scanCode, getCartQuantities } = await openQuickCapture({ cart });
    await scanCode(cable.ean);
    await screen.findByText('1 pack of 50 m added');

    await pressButton('Undo');

    expect(getCartQuantities()).toEqual(expectedQuantities);
  });

  it.each([discontinued, noPrice])('names $name and does not add it', async ({ ean, name }) => {
    const { scanCode, getCartQuantities } = await openQuickCapture();

    await scanCode(ean);

    await screen.findByText(`Not added: ${name}`);
    expect(getCartQuantities()).toEqual({});
  });

  it('adds the next code while an earlier lookup hangs', async () => {
    const { scanCode, getCartQuantities } = await openQuickCapture();
    await server.setFaults({ mode: 'hang', pathPrefix: `${LOOKUP_PATH}/${cable.ean}` });
    await scanCode(cable.ean);

    await scanCode(breaker.ean);

    await waitFor(() => expect(getCartQuantities()).toEqual({ [breaker.articleNumber]: 1 }));
  });
});

describe('Quick capture without a connection', () => {
  it('adds a product from a watch list', async () => {
    const { login } = await createCustomerWithList([{ ...cable, qty: 100 }]);
    const { app, scanCode } = await openQuickCapture({ login });
    await app.waitUntilCached(cable.ean);
    await app.goOffline();

    await scanCode(cable.ean);

    expect(await screen.findByText('1 pack of 50 m added')).toBeOnTheScreen();
  });

  it('adds a product from Home while requests hang', async () => {
    const { app, scanCode } = await openQuickCapture({ login: TEST_LOGINS.established });
    await app.waitUntilCached(cable.ean);
    await server.setFaults({ mode: 'hang' });

    await scanCode(cable.ean);

    expect(await screen.findByText('1 pack of 50 m added')).toBeOnTheScreen();
  });

  it('keeps an unknown code across a relaunch and adds its packs on reconnect', async () => {
    const { app, getCartQuantities } = await captureTwiceOffline(cable.ean);
    await app.relaunch({ url: '/cart' });
    await screen.findByText('2 packs · Waiting for a connection');

    await app.goOnline();

    await waitFor(() => expect(getCartQuantities()).toEqual({ [cable.articleNumber]: 100 }));
  });

  it('undoes one pack of a saved code', async () => {
    await captureTwiceOffline(cable.ean);

    await pressButton('Undo');
    await pressButton('Cart');

    expect(await screen.findByText('1 pack · Waiting for a connection')).toBeOnTheScreen();
  });
});

async function resolveInCart(code: string) {
  const scanner = await captureTwiceOffline(code);
  await pressButton('Cart');
  await screen.findByText('Scanned, not in your cart yet');
  await scanner.app.goOnline();
  return scanner;
}

describe('An unresolved scan in the cart', () => {
  it('adds all its packs of the chosen product', async () => {
    const { getCartQuantities } = await resolveInCart(sharedEanFirst.ean);

    await pressButton(/Several products, Choose product$/);
    await pressButton(/^Lever connector, 2-way, 6 mm²/);

    expect(getCartQuantities()).toEqual({ [sharedEanSecond.articleNumber]: 100 });
  });

  it('leads to the successor of a discontinued product', async () => {
    await resolveInCart(discontinued.ean);

    await pressButton(/Cannot be ordered, View product$/);

    expect(await screen.findByText(KNOWN_ARTICLES.successor.name)).toBeOnTheScreen();
  });

  it('leads to search if its code is not found', async () => {
    await resolveInCart(UNKNOWN_EAN);

    await pressButton(/Code not found, Search by name$/);

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  it('returns with its count when its removal is undone', async () => {
    await resolveInCart(UNKNOWN_EAN);
    await pressButton(`Remove scan ${UNKNOWN_EAN}`);

    await pressButton('Undo');

    expect(await screen.findByText('2 packs · Code not found')).toBeOnTheScreen();
  });
});
