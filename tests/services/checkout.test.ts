import { waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '@/dev/fakes/create-fake-device';
import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { getProductLineId, setCartLineQuantity } from '@/lib/cart/cart-actions';
import { isOrderAttempt } from '@/lib/cart/order-submission';
import { listReorderItems } from '@/lib/order/reorder-items';
import type { AppServices } from '@/lib/services/create-app-services';
import type { UserServices } from '@/lib/services/user-services';
import type { OrderDetails } from '@/lib/checkout/order-request';

import { listOrders, setArticlePrices } from '../support/ordering';
import { server } from '../support/test-server';
import { addProductToCart, createTestServices, getUserServices } from '../support/test-services';

const { breaker } = KNOWN_ARTICLES;
const PICKUP: OrderDetails = {
  fulfilment: 'pickup',
  branchId: 'kassel',
  addressId: null,
  reference: 'K-1042',
  note: '',
  requestedDate: null,
};

let services: AppServices;

afterEach(() => services.session.stopUserServices());

/** Signs in a customer who has no orders, and puts 10 breakers into the cart. */
async function startCheckout() {
  const device = createFakeDevice();
  const login = await server.createCustomer();
  services = createTestServices(device);
  await services.session.signIn(login);
  await addProductToCart(services, breaker, 10);
  return { ...getUserServices(services), fakeDevice: device, login };
}

/** Returns the request, which the server has not received. */
async function submitWithoutArrival({ cartStore, checkout }: UserServices) {
  await server.setFaults({ mode: 'offline' });
  await checkout.submitOrder(PICKUP);
  await server.setFaults({});
  await checkout.reconcileOrder();
  checkout.acknowledgeOutcome();
  // Waits for the lookup that the reconnect has queued.
  await checkout.reconcileOrder();
  const { submission } = cartStore.getState();
  if (!isOrderAttempt(submission)) throw new Error(`Expected an attempt: status=${submission.status}`);
  return { header: { 'idempotency-key': submission.idempotencyKey }, body: submission.request };
}

describe('submitOrder', () => {
  it('creates one order for two simultaneous calls', async () => {
    const { checkout, login } = await startCheckout();

    await Promise.all([checkout.submitOrder(PICKUP), checkout.submitOrder(PICKUP)]);

    expect(await listOrders(login)).toHaveLength(1);
  });

  it('sends nothing if the key cannot be stored', async () => {
    const { checkout, device, login } = await startCheckout();
    jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

    await checkout.submitOrder(PICKUP);

    expect(await listOrders(login)).toHaveLength(0);
  });

  it('keeps a quantity that was added while the request was in flight', async () => {
    const { cartStore, checkout } = await startCheckout();

    const submission = checkout.submitOrder(PICKUP);
    setCartLineQuantity(cartStore, getProductLineId(breaker.articleNumber), 13);
    await submission;

    expect(cartStore.getState().lines).toMatchObject([{ qty: 3 }]);
  });

  it('removes the lines and completes the submission in one storage write', async () => {
    const { checkout, device } = await startCheckout();
    const setItem = jest.spyOn(device.keyValueStorage, 'setItem');

    await checkout.submitOrder(PICKUP);

    const cartWrites = setItem.mock.calls.filter(([key]) => key.endsWith('/cart'));
    expect(cartWrites.map(([, value]) => JSON.parse(value).state)).toMatchObject([
      { lines: [{ qty: 10 }], submission: { status: 'sending' } },
      { lines: [], submission: { status: 'placed' } },
    ]);
  });

  it('takes a new key once an order exists', async () => {
    const { checkout, login } = await startCheckout();
    await checkout.submitOrder(PICKUP);
    checkout.acknowledgeOutcome();
    await addProductToCart(services, breaker, 10);

    await checkout.submitOrder(PICKUP);

    expect(await listOrders(login)).toHaveLength(2);
  });

  it('rejects on a refusal and leaves the cart unchanged', async () => {
    const { cartStore, checkout, login } = await startCheckout();
    await setArticlePrices(login, [{ articleNumber: breaker.articleNumber, priceCents: 999, priceUnit: 1 }]);

    await expect(checkout.submitOrder(PICKUP)).rejects.toMatchObject({ status: 409 });

    expect(cartStore.getState()).toMatchObject({ lines: [{ qty: 10 }], submission: { status: 'retryable' } });
  });

  it.each(['offline', 'dropResponse', 'serverError'] as const)(
    'leaves the outcome unknown after %s',
    async (mode) => {
      const { cartStore, checkout } = await startCheckout();
      await server.setFaults({ mode });

      await checkout.submitOrder(PICKUP);

      expect(cartStore.getState()).toMatchObject({ lines: [{ qty: 10 }], submission: { status: 'unknown' } });
    },
  );

  it('sends nothing while the outcome is unknown', async () => {
    const { checkout, login } = await startCheckout();
    await server.setFaults({ mode: 'serverError' });
    await checkout.submitOrder(PICKUP);
    await server.setFaults({});

    await checkout.submitOrder({ ...PICKUP, reference: 'K-1043' });

    expect(await listOrders(login)).toHaveLength(0);
  });

  it('resends with the same key, so that a late first request adds no order', async () => {
    const user = await startCheckout();
    const firstRequest = await submitWithoutArrival(user);

    await user.checkout.submitOrder(PICKUP);
    await user.api.post('/orders', firstRequest);

    expect(await listOrders(user.login)).toHaveLength(1);
  });

  it('keeps the later changes in the cart if a late first request has used the key', async () => {
    const user = await startCheckout();
    await user.api.post('/orders', await submitWithoutArrival(user));
    await addProductToCart(services, breaker, 3);

    await user.checkout.submitOrder(PICKUP);

    expect(user.cartStore.getState()).toMatchObject({
      lines: [{ qty: 3 }],
      submission: { status: 'placedEarlier' },
    });
  });

  it('clears the reference and keeps the fulfilment for the next order', async () => {
    const { checkout } = await startCheckout();
    checkout.draftStore.setState({ fulfilment: 'pickup', reference: 'K-1042' });

    await checkout.submitOrder(PICKUP);

    expect(checkout.draftStore.getState()).toMatchObject({ fulfilment: 'pickup', reference: '' });
  });

  it('tracks the order after consent', async () => {
    const { analytics, checkout } = await startCheckout();
    analytics.setConsent(true);

    await checkout.submitOrder(PICKUP);

    await waitFor(async () => {
      const { items } = await server.erp.get('/integration/analytics/events');
      expect(items).toMatchObject([{ name: 'orderSubmitted' }]);
    });
  });
});

describe('reconcileOrder', () => {
  it('never resends a request that did not arrive', async () => {
    const user = await startCheckout();
    await submitWithoutArrival(user);

    await user.checkout.reconcileOrder();

    expect(await listOrders(user.login)).toHaveLength(0);
  });

  it('finds an order that arrived after an earlier lookup', async () => {
    const user = await startCheckout();
    await user.api.post('/orders', await submitWithoutArrival(user));

    await user.checkout.reconcileOrder();

    expect(user.cartStore.getState()).toMatchObject({ lines: [], submission: { status: 'placed' } });
  });

  it('runs at launch if the app was killed while sending', async () => {
    const { checkout, fakeDevice } = await startCheckout();
    void checkout.submitOrder(PICKUP);
    services.session.stopUserServices();

    services = createTestServices(fakeDevice);
    await services.session.restoreSession();

    const { cartStore } = getUserServices(services);
    await waitFor(() => expect(cartStore.getState().submission.status).toBe('notReceived'));
  });
});

describe('an offline reorder', () => {
  it("takes the cart's price in place of the order's", async () => {
    const { api, checkout, connectivityStore, login } = await startCheckout();
    await checkout.submitOrder(PICKUP);
    const [summary] = await listOrders(login);
    const order = await api.get('/orders/{id}', { path: { id: summary.id } });
    await setArticlePrices(login, [{ articleNumber: breaker.articleNumber, priceCents: 555, priceUnit: 1 }]);
    await addProductToCart(services, breaker, 1);
    connectivityStore.setState({ isOffline: true });

    const items = await listReorderItems(getUserServices(services), order);

    expect(items).toMatchObject([{ qty: 10, product: { netPriceCents: 555 } }]);
  });
});
