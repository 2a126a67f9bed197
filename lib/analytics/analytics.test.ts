import { createFakeDevice } from '@/dev/fakes/create-fake-device';
import { systemClock } from '@/domain/clock';

import { createApiClient } from '../api/api-client';
import { createSettingsStore } from '../settings/settings-store';
import { createAnalytics } from './analytics';

function createTestAnalytics() {
  const device = createFakeDevice().adapters;
  const settingsStore = createSettingsStore(device.keyValueStorage);
  const sendRequest = jest.fn().mockResolvedValue({});
  const analytics = createAnalytics({
    clock: systemClock,
    device,
    publicApi: createApiClient(sendRequest),
    settingsStore,
  });
  return { analytics, device, sendRequest, settingsStore };
}

function signInWithConsent(userId: string) {
  const context = createTestAnalytics();
  context.analytics.setConsent(true);
  context.analytics.setUser(userId);
  return context;
}

beforeEach(() => jest.useFakeTimers());

describe('analytics', () => {
  it('never sends an event from before the consent', () => {
    const { analytics, sendRequest } = createTestAnalytics();

    analytics.trackEvent('screenViewed', { route: 'consent' });
    analytics.setConsent(true);
    jest.runAllTimers();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('drops unsent events when the consent is withdrawn', () => {
    const { analytics, sendRequest } = createTestAnalytics();
    analytics.setConsent(true);
    analytics.trackEvent('screenViewed', { route: 'account' });

    analytics.setConsent(false);
    jest.runAllTimers();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('deletes the identifier when the consent is withdrawn', () => {
    const { analytics, settingsStore } = createTestAnalytics();
    analytics.setConsent(true);

    analytics.setConsent(false);

    expect(settingsStore.getState().installationId).toBeNull();
  });
});

describe('setUser', () => {
  it('gives the answer at first launch to the first user', () => {
    const { analytics, sendRequest } = signInWithConsent('first-user');

    analytics.trackEvent('screenViewed', { route: 'account' });
    jest.runAllTimers();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('tracks no guest after a sign-out', () => {
    const { analytics, sendRequest } = signInWithConsent('first-user');

    analytics.setUser(null);
    analytics.trackEvent('screenViewed', { route: 'feedback' });
    jest.runAllTimers();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it("does not give a second user the first user's consent", () => {
    const { analytics, settingsStore } = signInWithConsent('first-user');

    analytics.setUser('second-user');

    expect(settingsStore.getState()).toMatchObject({ hasAnsweredConsent: false, installationId: null });
  });

  it.each([
    { hasConsent: true, installationId: expect.any(String) },
    { hasConsent: false, installationId: null },
  ])('restores hasConsent=$hasConsent for a returning user', ({ hasConsent, installationId }) => {
    const { analytics, settingsStore } = signInWithConsent('first-user');
    analytics.setConsent(hasConsent);
    analytics.setUser('second-user');
    analytics.setConsent(!hasConsent);

    analytics.setUser('first-user');

    expect(settingsStore.getState()).toMatchObject({ hasAnsweredConsent: true, installationId });
  });

  it('keeps the settings that version 1 stored', async () => {
    const { analytics, device, settingsStore } = createTestAnalytics();
    const state = { language: 'de', arePricesHidden: true, hasAnsweredConsent: true, installationId: 'id-1' };
    await device.keyValueStorage.setItem('settings', JSON.stringify({ state, version: 1 }));
    await settingsStore.persist.rehydrate();

    analytics.setUser('first-user');

    expect(settingsStore.getState()).toMatchObject({ ...state, consentUserId: 'first-user' });
  });
});
