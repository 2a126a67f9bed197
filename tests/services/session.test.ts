import { waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '@/dev/fakes/create-fake-device';
import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';
import { PERSIST_ALWAYS } from '@/lib/query/cache-policy';
import { readTokens } from '@/lib/session/token-storage';

import { recordRequests } from '../support/request-log';
import { server } from '../support/test-server';
import { addProductToCart, getUserServices, startSession } from '../support/test-services';

const SIXTEEN_MINUTES_MS = 16 * 60_000;

describe('token refresh', () => {
  it('is shared by five parallel requests that get a 401', async () => {
    const { api } = await startSession();
    await server.advanceClock(SIXTEEN_MINUTES_MS);
    const requests = recordRequests();

    await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

    expect(requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it.each(['dropResponse', 'serverError'] as const)(
    'succeeds on a retry after the fault %s',
    async (mode) => {
      const { api } = await startSession();
      await server.advanceClock(SIXTEEN_MINUTES_MS);
      await server.setFaults({ mode, pathPrefix: '/auth/refresh' });
      await Promise.allSettled([api.get('/me')]);
      await server.setFaults({});

      const user = await api.get('/me');

      expect(user.username).toBe('buyer');
    },
  );

  it('signs the user out when it is refused', async () => {
    const { api, session } = await startSession();
    await server.setFaults({ mode: 'unauthorized' });

    await Promise.allSettled([api.get('/me')]);

    expect(session.store.getState()).toMatchObject({ status: 'signedOut', signOutReason: 'sessionExpired' });
  });

  it('is not triggered by a wrong password', async () => {
    const { session } = await startSession();
    const requests = recordRequests();

    await Promise.allSettled([session.signIn({ ...TEST_LOGINS.established, password: 'incorrect' })]);

    expect(requests).toEqual(['POST /auth/login']);
  });
});

describe('a request without a response', () => {
  afterEach(() => jest.useRealTimers());

  it('times out after 15 seconds', async () => {
    const { api } = await startSession();
    await server.setFaults({ mode: 'hang' });
    jest.useFakeTimers({ doNotFake: ['nextTick'] });

    const response = Promise.all([api.get('/me'), jest.advanceTimersByTimeAsync(15_000)]);

    await expect(response).rejects.toThrow('timeout of 15000ms exceeded');
  });
});

describe('sign-out', () => {
  it('deletes the tokens, also without a connection', async () => {
    const { device, session } = await startSession();
    await server.setFaults({ mode: 'offline' });

    await session.signOut();

    expect(await readTokens(device.secureStorage)).toBeNull();
  });

  it('ends the session although a storage write fails', async () => {
    const { device, session } = await startSession();
    device.keyValueStorage.setItem = () => Promise.reject(new Error('Disk is full'));

    await Promise.allSettled([session.signOut()]);

    expect(session.store.getState().status).toBe('signedOut');
  });

  it('revokes the session on the server', async () => {
    const { device, sendRequest, session } = await startSession();
    const headers = { Authorization: `Bearer ${(await readTokens(device.secureStorage))?.accessToken}` };

    await session.signOut();

    await waitFor(() => expect(sendRequest({ url: '/me', headers })).rejects.toMatchObject({ status: 401 }));
  });

  it('deletes the stored responses', async () => {
    const { api, queryClient, session, userStorage } = await startSession();
    await queryClient.prefetchQuery({
      queryKey: ['home'],
      queryFn: () => api.get('/home'),
      ...PERSIST_ALWAYS,
    });
    await waitFor(async () => expect(await userStorage.getItem('response-cache')).toContain('netPriceCents'));

    await session.signOut();

    expect(await userStorage.getItem('response-cache')).toBeNull();
  });
});

describe('a second user on the same device', () => {
  it("does not get the first user's cart", async () => {
    const services = await startSession();
    await addProductToCart(services, KNOWN_ARTICLES.cable, 50);
    await services.session.signOut();

    await services.session.signIn(TEST_LOGINS.colleague);

    expect(getUserServices(services).cartStore.getState().lines).toEqual([]);
  });

  it("does not get the first user's prices", async () => {
    const { api, queryClient, session } = await startSession();
    await queryClient.prefetchQuery({
      queryKey: ['home'],
      queryFn: () => api.get('/home'),
      ...PERSIST_ALWAYS,
    });
    await session.signOut();

    await session.signIn(TEST_LOGINS.newCustomer);

    expect(queryClient.getQueryData(['home'])).toBeUndefined();
  });

  it("does not authenticate the first user's background requests", async () => {
    const { api: firstUserApi, session } = await startSession();
    await session.signOut();

    await session.signIn(TEST_LOGINS.newCustomer);

    await expect(firstUserApi.get('/me')).rejects.toThrow('Session ended before request: url=/me');
  });

  it("leaves the first user's cart for their next sign-in", async () => {
    const device = createFakeDevice();
    await addProductToCart(await startSession(device), KNOWN_ARTICLES.cable, 50);
    await startSession(device, TEST_LOGINS.newCustomer);

    const { cartStore } = await startSession(device);

    expect(cartStore.getState().lines).toMatchObject([{ articleNumber: '10231150', qty: 50 }]);
  });
});
