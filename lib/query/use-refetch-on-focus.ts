import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppServices } from '../services/services-context';
import type { QueryRootKey } from './query-keys';

/** Refetches the stale queries under `rootKey` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(rootKey: QueryRootKey): void {
  const { queryClient } = useAppServices();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [rootKey], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, rootKey]),
  );
}
