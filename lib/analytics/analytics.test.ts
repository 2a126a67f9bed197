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
  return { analytics, sendRequest, settingsStore };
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
