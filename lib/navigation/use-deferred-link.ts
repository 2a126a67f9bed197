import { useLinkingURL } from 'expo-linking';
import { useRouter, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppServices } from '../services/services-context';

/** Matches the path in `ferrule://product/<articleNumber>` and `ferrule://orders/<id>`. */
const DEEP_LINK_PATH = /\/(product|orders)\/[^/?#]+/;

/** Opens a deep link that arrived before sign-in or unlock, once the tabs are available. */
export function useDeferredLink(): void {
  const { session } = useAppServices();
  const router = useRouter();
  const url = useLinkingURL();
  const areTabsOpen = useSegments()[0] === '(tabs)';
  const deferredPathRef = useRef<string>(undefined);

  useEffect(() => {
    if (session.store.getState().status !== 'signedIn')
      deferredPathRef.current = url?.match(DEEP_LINK_PATH)?.[0];
  }, [session, url]);

  useEffect(() => {
    const path = deferredPathRef.current;
    if (!path || !areTabsOpen || session.store.getState().status !== 'signedIn') return;
    deferredPathRef.current = undefined;
    router.push(path);
  }, [areTabsOpen, router, session]);
}
