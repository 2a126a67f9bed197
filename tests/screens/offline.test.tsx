import { act, screen } from '@testing-library/react-native';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { pressButton, waitUntilTextIsGone } from '../support/user-actions';

const OFFLINE_BANNER = /^You are offline\. Showing data as of/;
const SIX_MINUTES_MS = 6 * 60_000;
const THREE_DAYS_MS = 3 * 24 * 60 * 60_000;

/** Launches online until the cache holds `cachedText`, then starts cold at `url` without a network. */
async function launchOffline(url: string, cachedText: string, elapsedMs = 0) {
  const app = await launchApp();
  await app.waitUntilCached(cachedText);
  await app.goOffline();
  await app.relaunch({ url, whileClosed: () => server.advanceClock(elapsedMs) });
  return app;
}

describe('A cold start without a network', () => {
  it('opens Home under the offline banner', async () => {
    await launchOffline('/', 'buyAgain');

    expect(await screen.findByText('LED lamps for the darker months')).toBeVisible();
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  it('reorders from a recent order that the user never opened', async () => {
    await launchOffline('/orders', KNOWN_ARTICLES.discontinued.name);
    await pressButton(/K-1038 Van stock/);

    await pressButton('Reorder');

    expect(await screen.findByRole('tab', { name: 'Cart, 3 items' })).toBeVisible();
  });

  it('expires a cached quote by the date', async () => {
    await launchOffline('/quotes/quote-2284', '["quote","quote-2284"]', THREE_DAYS_MS);

    expect(await screen.findByText('Expired')).toBeVisible();
  });

  it('labels stock older than 5 minutes with its time', async () => {
    await launchOffline('/buy-again', 'buyAgain', SIX_MINUTES_MS);

    expect(await screen.findByText(/^1,850 m at Kassel, as of .*\d\d:\d\d$/)).toBeVisible();
  });

  it('removes the banner when the connection returns', async () => {
    const app = await launchOffline('/', 'buyAgain');
    await screen.findByText(OFFLINE_BANNER);

    await app.goOnline();

    await waitUntilTextIsGone(OFFLINE_BANNER);
    expect(screen.getByText('New products')).toBeVisible();
  });
});

describe('A wrong network flag', () => {
  it('is overruled by a server that answers', async () => {
    const app = await launchApp();
    await screen.findByText('New products');

    act(() => app.device.setNetworkConnected(false));

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    await waitUntilTextIsGone(OFFLINE_BANNER);
  });

  it('does not delay cached data while requests hang', async () => {
    const app = await launchApp();
    await app.waitUntilCached('buyAgain');
    await server.setFaults({ mode: 'hang' });

    await app.relaunch();

    expect(screen.getByText('LED lamps for the darker months')).toBeVisible();
  });
});

describe('A server error', () => {
  it('leaves cached data on the screen', async () => {
    const app = await launchApp();
    await app.waitUntilCached('buyAgain');
    await server.setFaults({ mode: 'serverError' });

    await app.relaunch();

    expect(await screen.findByText(/^Could not refresh/)).toBeVisible();
    expect(screen.getByText('New products')).toBeVisible();
  });
});

describe('A render error', () => {
  afterEach(() => jest.restoreAllMocks());

  it('shows a recovery screen from which the app reloads', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await launchApp();
    await screen.findByText('New products');
    act(() => void app.services.queryClient.setQueryData(['home'], { offers: null }));

    await pressButton('Reload');

    expect(await screen.findByText('New products')).toBeVisible();
  });
});
