import type { Schemas } from '../api/api-types';
import type { CoreServices } from '../services/core-services';

const BATCH_DELAY_MS = 3000;

type EventName = 'screenViewed' | 'cartItemsAdded' | 'orderSubmitted' | 'codeScanned';

export type Analytics = {
  /** Does nothing without the consent of the current user. */
  trackEvent: (name: EventName, properties: Record<string, string | number | boolean>) => void;
  setConsent: (hasConsent: boolean) => void;
  /** Applies the consent of the signed-in user. `userId` is null while nobody is signed in. */
  setUser: (userId: string | null) => void;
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
  let currentUserId: string | null = null;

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

  /** A user without an earlier answer is asked. No two users share an identifier. */
  function switchConsent(previousUserId: string, userId: string): void {
    const { earlierConsentsByUserId, installationId } = settingsStore.getState();
    const hasConsent = earlierConsentsByUserId[userId];
    discardEvents();
    settingsStore.setState({
      hasAnsweredConsent: hasConsent !== undefined,
      installationId: hasConsent ? device.createUuid() : null,
      consentUserId: userId,
      earlierConsentsByUserId: { ...earlierConsentsByUserId, [previousUserId]: installationId !== null },
    });
  }

  return {
    trackEvent: (name, properties) => {
      const { consentUserId, installationId } = settingsStore.getState();
      if (installationId === null || consentUserId !== currentUserId) return;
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
    setUser: (userId) => {
      currentUserId = userId;
      const { consentUserId } = settingsStore.getState();
      if (userId === null || userId === consentUserId) return;
      // The answer at first launch belongs to the first user who signs in.
      if (consentUserId === null) settingsStore.setState({ consentUserId: userId });
      else switchConsent(consentUserId, userId);
    },
    discardEvents,
  };
}
