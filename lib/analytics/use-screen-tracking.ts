import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useAppServices } from '../services/services-context';

/** Tracks the route's pattern, which holds no article number, id or query. */
export function useScreenTracking(): void {
  const { analytics } = useAppServices();
  const route = useSegments().join('/');

  useEffect(() => analytics.trackEvent('screenViewed', { route }), [analytics, route]);
}
