import { waitFor } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '@/dev/fakes/create-fake-device';
import { TEST_LOGINS } from '@/dev/test-logins';
import type { Schemas } from '@/lib/api/api-types';
import { addCartItems } from '@/lib/cart/cart-actions';
import { isOrderable } from '@/lib/product/orderable-product';
import { RESPONSE_CACHE_KEY } from '@/lib/query/cache-persistence';
import { createAppServices, type AppServices } from '@/lib/services/create-app-services';
import type { UserServices } from '@/lib/services/user-services';

import { server } from './test-server';

const createdServices: AppServices[] = [];

export function createTestServices(device: FakeDevice) {
  const services = createAppServices({
    deviceAdapters: device.adapters,
    apiBaseUrl: server.baseUrl,
    clock: server.clock,
  });
  createdServices.push(services);
  return services;
}

export function getUserServices({ session }: Pick<AppServices, 'session'>) {
  const { userServices } = session.store.getState();
  if (!userServices) throw new Error('getUserServices requires a signed-in user');
  return userServices;
}

/** Signs in without rendering the app. */
export async function startSession(device = createFakeDevice(), login = TEST_LOGINS.established) {
  const { session } = createTestServices(device);
  await session.accountStore.persist.rehydrate();
  await session.signIn(login);
  return { ...getUserServices({ session }), session };
}

/** `outdatedFields` imitates a product that was cached before the catalog changed. */
export async function addProductToCart(
  services: Pick<AppServices, 'session'>,
  { articleNumber }: { articleNumber: string },
  qty: number,
  outdatedFields: Partial<Schemas['Product']> = {},
) {
  const { api, cartStore } = getUserServices(services);
  const currentProduct = await api.get('/products/{articleNumber}', { path: { articleNumber } });
  const product = { ...currentProduct, ...outdatedFields };
  if (!isOrderable(product)) throw new Error(`Product is not orderable: articleNumber=${articleNumber}`);
  addCartItems(cartStore, [{ product, qty }]);
}

/** Cache writes are throttled. Call this before a relaunch that relies on cached data. */
export async function waitUntilCached({ userStorage }: UserServices, text: string) {
  await waitFor(async () =>
    expect((await userStorage.getItem(RESPONSE_CACHE_KEY))?.includes(text)).toBe(true),
  );
}

afterEach(() => {
  for (const { session } of createdServices.splice(0)) session.stopUserServices();
});
