import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Closes the calling screen once it is obsolete. It waits for focus, so it never changes the tab. */
export function useReturnToCart(isScreenObsolete: boolean): void {
  const router = useRouter();
  useFocusEffect(
    useCallback(() => {
      if (isScreenObsolete) router.dismissTo('/cart');
    }, [isScreenObsolete, router]),
  );
}
