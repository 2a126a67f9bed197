import { act, waitFor } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/app-providers';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '@/dev/fakes/create-fake-device';
import { TEST_LOGINS } from '@/dev/test-logins';
import type { Schemas } from '@/lib/api/api-types';

import { server } from './test-server';
import {
  addProductToCart,
  createTestServices,
  getUserServices,
  startSession,
  waitUntilCached,
} from './test-services';

type LaunchOptions = {
  url?: string;
  /** The user who is signed in at launch, or null for a guest. */
  login?: Schemas['LoginRequest'] | null;
  cart?: { articleNumber: string; qty: number }[];
  device?: FakeDeviceOptions;
  /** Starts from empty storage: no consent answer and no user. */
  isFirstLaunch?: boolean;
};

/** Leaves the device as an earlier launch would have. */
async function prepareDevice(
  device: FakeDevice,
  { login = TEST_LOGINS.established, cart = [] }: LaunchOptions,
) {
  createTestServices(device).analytics.setConsent(false);
  if (!login) return;

  const services = await startSession(device, login);
  services.session.accountStore.setState({ biometricOfferUserIds: [services.userAtSignIn.id] });
  for (const item of cart) await addProductToCart(services, item, item.qty);
  services.session.stopUserServices();
}

async function renderApp(device: FakeDevice, url: string) {
  const services = createTestServices(device);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter turns on fake timers, which would stall real requests.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}

/** Renders the real routes on a fake device against the test file's server. */
export async function launchApp(options: LaunchOptions = {}) {
  const device = createFakeDevice(options.device);
  if (!options.isFirstLaunch) await prepareDevice(device, options);
  let services = await renderApp(device, options.url ?? '/');

  return {
    device: device.controls,

    get services() {
      return services;
    },

    /** Kills the app and starts it again on the same storage. `whileClosed` runs in between. */
    async relaunch({ url = '/', whileClosed }: { url?: string; whileClosed?: () => unknown } = {}) {
      screen.unmount();
      await whileClosed?.();
      services = await renderApp(device, url);
    },

    async goOffline() {
      await server.setFaults({ mode: 'offline' });
      act(() => device.controls.setNetworkConnected(false));
    },

    async goOnline() {
      await server.setFaults({});
      act(() => device.controls.setNetworkConnected(true));
    },

    waitUntilCached: (text: string) => waitUntilCached(getUserServices(services), text),
  };
}
