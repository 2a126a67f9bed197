import { useSyncExternalStore } from 'react';

import { useAppServices } from '../services/services-context';

const MAX_STOCK_AGE_MS = 5 * 60_000;
const AGE_CHECK_INTERVAL_MS = 10_000;

function subscribeToAgeChecks(checkAge: () => void): () => void {
  const timer = setInterval(checkAge, AGE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** True once stock fetched at `fetchedAt` has to be labelled with its time. */
export function useIsStockStale(fetchedAt: string | undefined): boolean {
  const { clock } = useAppServices();
  return useSyncExternalStore(
    subscribeToAgeChecks,
    () => fetchedAt !== undefined && clock.now().getTime() - Date.parse(fetchedAt) > MAX_STOCK_AGE_MS,
  );
}
