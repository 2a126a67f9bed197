import { useScreenTracking } from '@/lib/analytics/use-screen-tracking';
import { useDeferredLink } from '@/lib/navigation/use-deferred-link';

/** A component of its own, so that navigation does not render the root layout again. */
export function RouteObserver(): null {
  useScreenTracking();
  useDeferredLink();
  return null;
}
