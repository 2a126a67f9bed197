import { createFakeDevice, type FakeDevice } from '@/dev/fakes/create-fake-device';
import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { getOrderOptions } from '@/lib/order/order-queries';
import { RESPONSE_CACHE_KEY } from '@/lib/query/cache-persistence';
import { getQuoteListOptions } from '@/lib/quote/quote-queries';
import type { UserServices } from '@/lib/services/user-services';

import { server } from '../support/test-server';
import {
  addProductToCart,
  createTestServices,
  getUserServices,
  startSession,
  waitUntilCached,
} from '../support/test-services';

const { cable } = KNOWN_ARTICLES;

async function relaunchServices(device: FakeDevice) {
  const services = createTestServices(device);
  await services.session.restoreSession();
  return getUserServices(services);
}

async function viewOrders({ api, queryClient }: UserServices, orderCount: number) {
  const { items } = await api.get('/orders');
  const order = await api.get('/orders/{id}', { path: { id: items[0].id } });
  for (let index = 1; index <= orderCount; index += 1) {
    const id = `order-${index}`;
    await queryClient.prefetchQuery({ ...getOrderOptions(api, id), queryFn: () => ({ ...order, id }) });
  }
}

describe('response cache', () => {
  it("leaves the cart and the edit queue intact after 5,000 orders within Android's storage limits", async () => {
    const device = createFakeDevice({ hasAndroidStorageLimits: true });
    const services = await startSession(device);
    await viewOrders(services, 5000);
    await waitUntilCached(services, 'order-5000');
    await addProductToCart(services, cable, 50);
    await server.setFaults({ mode: 'offline' });
    services.watchLists.enqueueEdit({ type: 'createList', list: { id: 'list-1', name: 'Site A' } });

    const { cartStore, watchLists } = await relaunchServices(device);

    expect(cartStore.getState().lines).toMatchObject([{ articleNumber: '10231150', qty: 50 }]);
    expect(watchLists.queueStore.getState().pendingEdits).toMatchObject([{ list: { name: 'Site A' } }]);
  });

  it('keeps a list in preference to more recent details', async () => {
    const device = createFakeDevice();
    const services = await startSession(device);
    await services.queryClient.prefetchQuery(getQuoteListOptions(services.api));
    await viewOrders(services, 500);
    await waitUntilCached(services, 'order-500');

    const { queryClient } = await relaunchServices(device);

    expect(queryClient.getQueryData(['quotes'])).toHaveLength(6);
    expect(queryClient.getQueryData(['order', 'order-1'])).toBeUndefined();
  });

  it('keeps data whose refetch failed', async () => {
    const device = createFakeDevice();
    const services = await startSession(device);
    await services.queryClient.prefetchQuery(getQuoteListOptions(services.api));
    await waitUntilCached(services, '70-2291');
    await services.userStorage.removeItem(RESPONSE_CACHE_KEY);
    await server.setFaults({ mode: 'offline' });

    await services.queryClient.refetchQueries({ queryKey: ['quotes'] });
    await waitUntilCached(services, '"fetchFailureCount":1');

    const { queryClient } = await relaunchServices(device);
    expect(queryClient.getQueryData(['quotes'])).toHaveLength(6);
  });

  it('keeps the cart when the cache is unreadable', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const device = createFakeDevice();
    const services = await startSession(device);
    await addProductToCart(services, cable, 50);
    await services.userStorage.setItem(RESPONSE_CACHE_KEY, '{"truncated');

    const { cartStore } = await relaunchServices(device);

    expect(cartStore.getState().lines).toHaveLength(1);
  });
});
