import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppServices } from '../services/services-context';

/** Refetches the stale queries under `rootKey` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(rootKey: string): void {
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
