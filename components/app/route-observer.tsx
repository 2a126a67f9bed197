import { useScreenTracking } from '@/lib/analytics/use-screen-tracking';

/** A component of its own, so that navigation does not render the root layout again. */
export function RouteObserver(): null {
  useScreenTracking();
  return null;
}
