import { screen, waitFor, within } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { addQuoteToCart, pressFirstButton, setArticlePrices, waitUntilIdle } from '../support/ordering';
import { server } from '../support/test-server';
import { addProductToCart, getUserServices } from '../support/test-services';
import { enterText, pressButton, pressControl, setTabletWindow } from '../support/user-actions';

const { breaker, cable, discontinued, lowStock, successor } = KNOWN_ARTICLES;
const CART = [
  { ...cable, qty: 150 },
  { ...breaker, qty: 24 },
];

async function expectTotal(amount: string) {
  await waitFor(() => expect(within(screen.getByTestId('cart-total')).getByText(amount)).toBeVisible());
}

describe('Cart', () => {
  it('has an empty state', async () => {
    await launchApp({ url: '/cart' });

    expect(await screen.findByText('Your cart is empty')).toBeVisible();
  });

  it('shows the share of the metal surcharge', async () => {
    await launchApp({ url: '/cart', cart: CART });

    expect(await screen.findByText('Includes €48.38 metal surcharge')).toBeVisible();
  });

  it('reduces 99,990 to the largest number of whole packs, with a note', async () => {
    await launchApp({ url: '/cart', cart: CART });

    await enterText(`Quantity of ${cable.name}`, '99990');

    expect(await screen.findByText('Reduced to 99,950 m, the most you can order at once.')).toBeVisible();
  });

  it('updates the total without a connection', async () => {
    const app = await launchApp({ url: '/cart', cart: CART });
    await app.goOffline();

    await pressButton(`Increase quantity of ${breaker.name}`);

    await expectTotal('€173.60');
  });

  it('renders no other line when a quantity changes in a cart of 200 lines', async () => {
    const app = await launchApp({ url: '/cart', cart: [{ ...breaker, qty: 1 }] });
    const { cartStore } = getUserServices(app.services);
    cartStore.setState(({ lines }) => ({
      lines: lines.flatMap((line) =>
        Array.from({ length: 200 }, (_, index) => ({
          ...line,
          id: `${index}`,
          articleNumber: `${index}`,
          name: `Part ${index}`,
        })),
      ),
    }));
    await screen.findAllByText('Stock unknown');
    await screen.findByText('Pickup in Kassel');
    await waitUntilIdle(app.services);
    const previousProps = screen.getAllByTestId('cart-line').map((row) => row.props);

    await pressButton('Increase quantity of Part 0');

    const renderedRows = screen
      .getAllByTestId('cart-line')
      .filter((row, index) => previousProps[index] && row.props !== previousProps[index]);
    expect(renderedRows.length).toBe(1);
  });

  it('restores a removed line at its index', async () => {
    const app = await launchApp({ url: '/cart', cart: CART });
    await pressButton(`Remove ${cable.name}`);
    await expectTotal('€68.16');

    await pressButton('Undo');

    // FlashList recycles rows, so the rendered tree is not in list order.
    const { lines } = getUserServices(app.services).cartStore.getState();
    expect(lines.map((line) => line.articleNumber)).toEqual(['10231150', '10410016']);
  });

  it('empties after a confirmation', async () => {
    await launchApp({ url: '/cart', cart: CART });

    await pressButton('Empty cart');
    await pressButton('Remove all');

    expect(await screen.findByText('Your cart is empty')).toBeVisible();
  });

  it('is saved as a watch list', async () => {
    await launchApp({ url: '/cart', cart: CART });

    await pressButton('Save as list');
    await pressButton('New list');
    await enterText('List name', 'Site A');
    await pressButton('Create and add');

    expect(await screen.findByText('2 items added to “Site A”')).toBeVisible();
  });

  it('shows the delivery address beside the lines on a tablet', async () => {
    setTabletWindow();

    await launchApp({ url: '/cart', cart: CART });

    expect(await screen.findByRole('button', { name: /^Delivery address: Workshop/ })).toBeVisible();
  });
});

describe('Cart preview', () => {
  it('warns of a partial pickup without blocking the order', async () => {
    await launchApp({ url: '/cart', cart: [{ ...lowStock, qty: 20 }] });

    await pressControl('radio', 'Pickup in Kassel');

    expect(await screen.findByText('Only 12 pc in Kassel. The rest follows later.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue to checkout' })).toBeEnabled();
  });

  it('shows stock that could not be fetched as unknown', async () => {
    await server.setFaults({ mode: 'serverError', pathPrefix: '/cart/preview' });

    await launchApp({ url: '/cart', cart: [{ ...breaker, qty: 1 }] });

    expect(await screen.findByText('Stock unknown')).toBeVisible();
  });

  it('labels stock older than five minutes with its time', async () => {
    const app = await launchApp({ url: '/cart', cart: [{ ...breaker, qty: 1 }] });
    await app.waitUntilCached('cartPreview');
    await app.goOffline();

    await app.relaunch({ url: '/cart', whileClosed: () => server.advanceClock(6 * 60_000) });

    expect(await screen.findByText(/deliverable, as of .*\d\d:\d\d$/)).toBeVisible();
  });

  it('is fetched again when the cart regains focus', async () => {
    const login = await server.createCustomer();
    await launchApp({ url: '/cart', cart: [{ ...breaker, qty: 10 }], login });
    await screen.findByText(/deliverable$/);
    await pressControl('tab', 'Lists');
    await setArticlePrices(login, [{ articleNumber: breaker.articleNumber, priceCents: 350, priceUnit: 1 }]);

    await pressControl('tab', /^Cart/);

    await expectTotal('€35.00');
  });

  it('marks a changed price', async () => {
    const app = await launchApp({ url: '/cart' });

    await addProductToCart(app.services, breaker, 1, { netPriceCents: 250 });

    expect(await screen.findByText('Price changed. It was €2.50 / pc.')).toBeVisible();
  });

  it('replaces a discontinued article with its successor on request', async () => {
    const app = await launchApp({ url: '/cart' });
    await addProductToCart(app.services, discontinued, 2, { isDiscontinued: false });

    await pressButton('Replace with successor');

    expect(await screen.findByLabelText(`Quantity of ${successor.name}`)).toHaveDisplayValue('2');
  });

  it('rounds up to a new pack size on request', async () => {
    const app = await launchApp({ url: '/cart' });
    await addProductToCart(app.services, cable, 120, { packSize: 10 });

    await pressButton('Change to 150 m');

    await expectTotal('€102.60');
  });

  it('blocks the checkout while a line has an error', async () => {
    const app = await launchApp({ url: '/cart' });

    await addProductToCart(app.services, discontinued, 2, { isDiscontinued: false });

    expect(await screen.findByRole('button', { name: 'Continue to checkout', disabled: true })).toBeVisible();
  });
});

describe('Quote lines in the cart', () => {
  it('have a locked quantity', async () => {
    const app = await launchApp({ url: '/cart' });

    await addQuoteToCart(app.services);

    expect(await screen.findByLabelText(`Quantity of ${breaker.name}, 10`)).toBeVisible();
    expect(screen.queryAllByRole('button', { name: /^Increase quantity/ }).length).toBe(0);
  });

  it('are removed together', async () => {
    const app = await launchApp({ url: '/cart' });
    await addQuoteToCart(app.services);

    await pressFirstButton('Remove Quote 70-1000');

    expect(await screen.findByText('Your cart is empty')).toBeVisible();
  });
});
