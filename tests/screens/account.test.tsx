import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { TEST_LOGINS } from '@/dev/test-logins';

import { launchApp } from '../support/launch-app';
import { server } from '../support/test-server';
import { enterText, pressButton, pressControl, submitSignIn } from '../support/user-actions';

describe('Tracking consent', () => {
  it('is asked before anything else at first launch', async () => {
    await launchApp({ isFirstLaunch: true, url: '/feedback' });

    expect(await screen.findByText('Help us improve Ferrule?')).toBeVisible();
  });

  it('lets only events from after the consent reach the supplier', async () => {
    await launchApp({ isFirstLaunch: true });

    await pressButton('Allow');

    await waitFor(async () => {
      const { items } = await server.erp.get('/integration/analytics/events');
      expect(items.map((event) => event.properties)).toEqual([{ route: '(guest)/sign-in' }]);
    });
  });

  it('is asked of a second user of the device', async () => {
    const app = await launchApp();
    await act(() => app.services.session.signOut());

    await submitSignIn(TEST_LOGINS.colleague);

    expect(await screen.findByText('Help us improve Ferrule?')).toBeVisible();
  });

  it('is recorded as withdrawn although the request for the consent was still in flight', async () => {
    const login = await server.createCustomer();
    const api = await server.signIn(login);
    const { services } = await launchApp({ login, url: '/watch-lists' });
    await screen.findByText('No watch lists yet');

    act(() => services.analytics.setConsent(true));
    act(() => services.analytics.setConsent(false));

    await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
    await waitFor(async () => expect((await api.get('/me')).trackingConsent).toBe(false));
  });
});

describe('Registration info', () => {
  it.each([
    ['Register online', 'registrationUrl'],
    ['Find a branch', 'branchFinderUrl'],
  ] as const)('opens the configured page for "%s"', async (label, urlKey) => {
    const app = await launchApp({ login: null });
    const config = await app.services.publicApi.get('/config');
    await pressButton('Become a customer');

    await pressButton(label);

    expect(app.device.recorded.openedUrls).toEqual([config[urlKey]]);
  });
});

describe('Feedback', () => {
  it('reaches the supplier from a guest', async () => {
    await launchApp({ login: null, url: '/feedback' });

    await pressControl('radio', 'Bug');
    await enterText('Message', 'The torch stays on.');
    await pressButton('Send');
    await screen.findByText('Thank you');

    const { items } = await server.erp.get('/integration/feedback');
    expect(items).toMatchObject([{ category: 'bug', message: 'The torch stays on.', customerNumber: null }]);
  });

  it('asks before an unsent message is discarded', async () => {
    await launchApp({ login: null });
    await pressButton('Send feedback');
    await enterText('Message', 'Unsent message');

    act(() => router.back());

    expect(await screen.findByText('Discard your message?')).toBeVisible();
  });
});

describe('Account', () => {
  it('saves the default branch on the server', async () => {
    const login = await server.createCustomer();
    const api = await server.signIn(login);
    await launchApp({ login, url: '/account' });

    await pressButton(/^Default branch/);
    await pressControl('radio', /^Fulda/);

    await waitFor(async () => expect((await api.get('/me')).defaultBranchId).toBe('fulda'));
  });

  it('withdraws the tracking consent', async () => {
    const app = await launchApp({ url: '/account' });
    act(() => app.services.analytics.setConsent(true));

    await pressControl('switch', /^Share usage data/);

    expect(app.services.settingsStore.getState().installationId).toBeNull();
  });

  it('switches the language', async () => {
    await launchApp({ url: '/account' });

    await pressButton(/^Language/);
    await pressControl('radio', 'Deutsch');

    expect(await screen.findByText('Preise ausblenden')).toBeVisible();
  });

  it('changes the password', async () => {
    const login = await server.createCustomer();
    const newPassword = `${login.password}-2`;
    await launchApp({ login, url: '/account/password' });

    await enterText('Current password', login.password);
    await enterText('New password', newPassword);
    await pressButton('Change password');
    await screen.findByText('Password changed');

    await expect(server.signIn({ ...login, password: newPassword })).resolves.toBeDefined();
  });

  it('names a wrong current password without signing out', async () => {
    await launchApp({ url: '/account/password' });

    await enterText('Current password', 'incorrect');
    await enterText('New password', 'long enough');
    await pressButton('Change password');

    expect(await screen.findByText('That is not your current password.')).toBeVisible();
  });

  it.each([
    ['/', 'Buy again'],
    ['/search?q=nym', '90 results'],
    ['/product/10231150', 'List price'],
    ['/cart', 'Continue to checkout'],
    ['/orders', 'K-1031 Bakery ovens'],
    ['/quotes/quote-2291', 'Net total'],
  ])('hides every amount on %s', async (url, loadedText) => {
    const app = await launchApp({
      url: '/account',
      cart: [{ articleNumber: KNOWN_ARTICLES.cable.articleNumber, qty: 50 }],
    });

    await pressControl('switch', /^Hide prices/);
    await app.relaunch({ url });
    await screen.findByText(loadedText);

    expect([...screen.queryAllByText(/€/), ...screen.queryAllByLabelText(/€/)].length).toBe(0);
  });
});
