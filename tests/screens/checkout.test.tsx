import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import {
  addQuoteToCart,
  listOrders,
  pressFirstButton,
  setArticlePrices,
  waitUntilIdle,
} from '../support/ordering';
import { server } from '../support/test-server';
import { addProductToCart } from '../support/test-services';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const { breaker, cable, connector } = KNOWN_ARTICLES;
const CART = [{ ...breaker, qty: 10 }];

async function openPickupCheckout() {
  await pressControl('radio', 'Pickup in Kassel');
  await pressButton('Continue to checkout');
  await screen.findByRole('button', { name: 'Place order' });
}

async function setServerTime(timestamp: string) {
  await server.advanceClock(Date.parse(timestamp) - server.clock.now().getTime());
}

describe('Checkout', () => {
  it('delivers to a new site address', async () => {
    await launchApp({ url: '/cart/checkout', cart: CART });
    await pressButton('Add a site address');
    await enterText('Site or recipient', 'Site: Mill Lane');
    await enterText('Street and number', 'Mühlweg 4');
    await enterText('Postcode', '01067');
    await enterText('Town', 'Dresden');
    await pressButton('Save and deliver here');
    await screen.findByText('Mühlweg 4, 01067 Dresden');

    await pressButton('Place order');

    await screen.findByText('Order placed');
    expect(screen.getByText('Site: Mill Lane')).toBeVisible();
  });

  it('blocks a delivery without an address', async () => {
    await launchApp({ url: '/cart/checkout', cart: CART, login: await server.createCustomer() });

    expect(await screen.findByText('Add a delivery address, or choose pickup.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  });

  it('suggests the reference of a recent order', async () => {
    await launchApp({ url: '/cart/checkout', cart: CART });
    await enterText('Reference', 'k-1038');

    await pressButton('Use reference K-1038 Van stock');

    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('K-1038 Van stock');
  });

  it('sends the requested date', async () => {
    await setServerTime('2040-03-05T09:00:00Z');
    await launchApp({ url: '/cart/checkout', cart: CART });
    await pressControl('radio', 'Wed 7 Mar');

    await pressButton('Place order');

    expect(await screen.findByText('7 Mar')).toBeVisible();
  });

  it('keeps the draft across a relaunch', async () => {
    const app = await launchApp({ url: '/cart/checkout', cart: CART });
    await enterText('Note', 'Ring at gate 2');

    await app.relaunch({ url: '/cart/checkout' });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Ring at gate 2');
  });

  it('shows only the final total while prices are hidden', async () => {
    const app = await launchApp({ url: '/cart/checkout', cart: [{ ...cable, qty: 150 }] });

    app.services.settingsStore.setState({ arePricesHidden: true });

    await screen.findByText('Includes ••• metal surcharge');
    expect(screen.getByText(/€/)).toHaveTextContent('€102.60');
  });

  it('goes back from the confirmation to the cart', async () => {
    await launchApp({ url: '/cart', cart: CART });
    await openPickupCheckout();
    await pressButton('Place order');
    await screen.findByText('Order placed');

    act(() => router.back());

    expect(await screen.findByText('Your cart is empty')).toBeVisible();
  });

  it('opens the cart in place of the confirmation once the cart is filled again', async () => {
    const app = await launchApp({ url: '/cart/checkout', cart: CART });
    await pressButton('Place order');
    await screen.findByText('Order placed');
    await pressControl('tab', 'Lists');
    await addProductToCart(app.services, cable, 50);

    await pressControl('tab', /^Cart/);

    expect(await screen.findByRole('button', { name: 'Continue to checkout' })).toBeVisible();
  });

  it('shows the same line totals, rounded half up, in the cart and in the order', async () => {
    const login = await server.createCustomer();
    await setArticlePrices(login, [
      { articleNumber: breaker.articleNumber, priceCents: 1235, priceUnit: 100 },
      { articleNumber: connector.articleNumber, priceCents: 3205, priceUnit: 100 },
    ]);
    await launchApp({
      url: '/cart',
      login,
      cart: [
        { ...breaker, qty: 150 },
        { ...connector, qty: 50 },
      ],
    });
    const expectedAmounts = /^€(18\.53|16\.03|34\.56)$/;
    await waitFor(() => expect(screen.queryAllByText(expectedAmounts).length).toBe(3));

    await openPickupCheckout();
    await pressButton('Place order');
    await pressButton('View order');

    await screen.findByRole('button', { name: 'Reorder' });
    await waitFor(() => expect(screen.queryAllByText(expectedAmounts).length).toBe(3));
  });
});

describe('A refused order', () => {
  it('shows which price has changed', async () => {
    const login = await server.createCustomer();
    await setArticlePrices(login, [{ articleNumber: breaker.articleNumber, priceCents: 300, priceUnit: 1 }]);
    const app = await launchApp({ url: '/cart', cart: CART, login });
    await openPickupCheckout();
    await waitUntilIdle(app.services);
    await setArticlePrices(login, [{ articleNumber: breaker.articleNumber, priceCents: 350, priceUnit: 1 }]);

    await pressButton('Place order');

    expect(await screen.findByText('€3.50 / pc instead of €3.00 / pc')).toBeVisible();
  });

  it("offers current prices for a quote that has expired in the supplier's time zone", async () => {
    await setServerTime('2040-03-31T21:55:00Z');
    const app = await launchApp({ url: '/cart' });
    await addQuoteToCart(app.services, '2040-03-31');
    await openPickupCheckout();
    await waitUntilIdle(app.services);
    await setServerTime('2040-03-31T22:30:00Z');

    await pressButton('Place order');
    await screen.findByText('The quote has expired.');
    await pressButton('Review cart');
    await pressFirstButton('Use current prices');

    expect(await screen.findByText('€96.80')).toBeVisible();
  });
});

describe('An order without a response', () => {
  it('is reported with its number after a relaunch, and has left the cart', async () => {
    const login = await server.createCustomer();
    const app = await launchApp({ url: '/cart', cart: CART, login });
    await openPickupCheckout();
    await waitUntilIdle(app.services);
    await server.setFaults({ mode: 'dropResponse' });
    await pressButton('Place order');
    await screen.findByText('Checking your order');

    await app.relaunch({ url: '/cart', whileClosed: () => server.setFaults({}) });

    const orders = await listOrders(login);
    expect(orders).toHaveLength(1);
    expect(
      await screen.findByText(`We have received your order. Its number is ${orders[0]?.number}.`),
    ).toBeVisible();
    expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
  });

  it('locks the cart until the outcome is known', async () => {
    const app = await launchApp({ url: '/cart/checkout', cart: CART });
    await screen.findByRole('button', { name: 'Place order', disabled: false });
    await server.setFaults({ mode: 'hang', pathPrefix: '/orders' });

    await pressButton('Place order');
    await app.relaunch({ url: '/cart' });

    expect(await screen.findByRole('button', { name: 'Empty cart' })).toBeDisabled();
  });

  it('can be sent again from another tab if it did not arrive', async () => {
    const app = await launchApp({ url: '/cart', cart: CART });
    await openPickupCheckout();
    await waitUntilIdle(app.services);
    await server.setFaults({ mode: 'offline' });
    await pressButton('Place order');
    await screen.findByText('Checking your order');
    await app.goOffline();
    await pressControl('tab', 'Lists');

    await app.goOnline();
    await screen.findByText('Your order has not reached us');
    await pressButton('Review and send again');
    await pressButton('Place order');

    expect(await screen.findByText('Order placed')).toBeVisible();
  });
});
