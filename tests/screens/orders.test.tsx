import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/test-logins';

import { launchApp } from '../support/launch-app';
import { setArticlePrices } from '../support/ordering';
import { server } from '../support/test-server';
import { getUserServices } from '../support/test-services';
import { pressButton, pressControl, setTabletWindow, waitUntilTextIsGone } from '../support/user-actions';

describe('Orders', () => {
  it('has its own empty message', async () => {
    await launchApp({ url: '/orders', login: TEST_LOGINS.newCustomer });

    expect(await screen.findByText('No orders yet')).toBeVisible();
  });

  it('narrows the history to a searched reference', async () => {
    await launchApp({ url: '/orders' });
    await screen.findByText('K-1038 Van stock');

    fireEvent.changeText(screen.getByRole('searchbox'), 'k-1031');

    await waitUntilTextIsGone('K-1038 Van stock');
    expect(screen.getByText('K-1031 Bakery ovens')).toBeVisible();
  });

  it('loads the oldest order with the next page', async () => {
    await launchApp({ url: '/orders' });
    const list = await screen.findByTestId('order-list');

    await waitFor(() => {
      fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 3600 } } });
      expect(screen.getByText(/SO-100001/)).toBeVisible();
    });
  });

  it('shows the status that is still to come in the timeline', async () => {
    await launchApp();

    await pressButton(/Ready for pickup/);

    expect(await screen.findByLabelText('Collected, still to come')).toBeVisible();
  });

  it('shows the selected order beside the list on a tablet', async () => {
    setTabletWindow();
    await launchApp({ url: '/orders' });

    await pressButton(/K-1038 Van stock/);

    expect(await screen.findByText('Order SO-100042')).toBeVisible();
    expect(screen.getByText('K-1031 Bakery ovens')).toBeVisible();
  });

  it('shares an order as a CSV file', async () => {
    const app = await launchApp();
    await pressButton(/Ready for pickup/);

    await pressButton('Share as CSV');

    expect(app.device.recorded.sharedFiles).toMatchObject([
      { name: 'Order SO-100042.csv', text: expect.stringContaining('150,m,68.40,100,102.60') },
    ]);
  });
});

describe('Reorder', () => {
  it('adds two of three lines and names the discontinued one', async () => {
    await launchApp({ url: '/orders' });
    await pressButton(/K-1031 Bakery ovens/);

    await pressButton('Reorder');

    expect(await screen.findByTestId('bottom-sheet')).toHaveTextContent(
      /1 item not added.*Circuit breaker C20, 1-pole, 6 kA.*Discontinued/,
    );
    expect(screen.getByRole('tab', { name: 'Cart, 2 items' })).toBeVisible();
  });

  it('uses the current price', async () => {
    const login = await server.createCustomer();
    const api = await server.signIn(login);
    const order = await api.post('/orders', {
      header: { 'idempotency-key': 'first-order' },
      body: {
        lines: [{ articleNumber: '10410016', qty: 1 }],
        fulfilment: 'pickup',
        branchId: 'kassel',
        expectedTotalCents: 710,
      },
    });
    await setArticlePrices(login, [{ articleNumber: '10410016', priceCents: 555, priceUnit: 1 }]);
    const app = await launchApp({ login, url: `/orders/${order.id}` });

    await pressButton('Reorder');
    await screen.findByRole('tab', { name: 'Cart, 1 item' });

    expect(getUserServices(app.services).cartStore.getState().lines).toMatchObject([{ unitPriceCents: 555 }]);
  });

  it('repeats a past order in five taps from Home', async () => {
    await launchApp();

    await pressControl('tab', 'Orders');
    await pressButton(/K-1038 Van stock/);
    await pressButton('Reorder');
    await pressButton('Continue to checkout');
    await pressButton('Place order');

    expect(await screen.findByText('Order placed')).toBeVisible();
  });
});

describe('Quotes', () => {
  it('has its own empty message', async () => {
    await launchApp({ url: '/orders', login: TEST_LOGINS.newCustomer });

    await pressControl('radio', 'Quotes');

    expect(await screen.findByText('No quotes yet')).toBeVisible();
  });

  it('puts the lines into the cart at the quote prices', async () => {
    await launchApp({ url: '/quotes/quote-2291' });

    await pressButton('Accept into cart');
    await pressControl('tab', /^Cart/);
    await screen.findByText('Continue to checkout');

    expect(screen.getByText('€183.35')).toBeVisible();
  });

  it('adds nothing on a second acceptance', async () => {
    await launchApp({ url: '/quotes/quote-2291' });

    await pressButton('Accept into cart');
    await pressButton('Accept into cart');

    expect(screen.getByRole('tab', { name: 'Cart, 3 items' })).toBeVisible();
  });

  it('declines a quote after a confirmation', async () => {
    await launchApp({ url: '/quotes/quote-2284' });

    await pressButton('Decline');
    await pressButton('Decline quote');

    expect(await screen.findByText('This quote was declined.')).toBeVisible();
  });

  it('cannot accept a quote that was already ordered', async () => {
    await launchApp({ url: '/quotes/quote-2247' });

    expect(await screen.findByRole('button', { name: 'Accept into cart' })).toBeDisabled();
  });
});
