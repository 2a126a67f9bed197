import type { Schemas } from '../api/api-types';
import type { CoreServices } from '../services/core-services';

const BATCH_DELAY_MS = 3000;

type EventName = 'screenViewed' | 'cartItemsAdded' | 'orderSubmitted' | 'codeScanned';

export type Analytics = {
  /** Does nothing without consent. */
  trackEvent: (name: EventName, properties: Record<string, string | number | boolean>) => void;
  setConsent: (hasConsent: boolean) => void;
  discardEvents: () => void;
};

type AnalyticsDependencies = Pick<CoreServices, 'clock' | 'device' | 'publicApi' | 'settingsStore'>;

export function createAnalytics({
  clock,
  device,
  publicApi,
  settingsStore,
}: AnalyticsDependencies): Analytics {
  let events: Schemas['AnalyticsEvent'][] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function discardEvents(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    events = [];
  }

  function sendBatch(installationId: string): void {
    // A failed batch is dropped, so that analytics never compete with orders for a weak connection.
    void Promise.allSettled([publicApi.post('/analytics/events', { body: { installationId, events } })]);
    discardEvents();
  }

  return {
    trackEvent: (name, properties) => {
      const { installationId } = settingsStore.getState();
      if (installationId === null) return;
      events.push({ name, properties, occurredAt: clock.now().toISOString() });
      batchTimer ??= setTimeout(() => sendBatch(installationId), BATCH_DELAY_MS);
    },
    setConsent: (hasConsent) => {
      discardEvents();
      settingsStore.setState({
        hasAnsweredConsent: true,
        installationId: hasConsent ? device.createUuid() : null,
      });
    },
    discardEvents,
  };
}
