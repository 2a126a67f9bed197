import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { NavigationTheme } from '@/components/app/navigation-theme';
import { RouteObserver } from '@/components/app/route-observer';
import { useStackOptions } from '@/design-system';
import { useSessionState } from '@/lib/session/use-session';
import { useSetting } from '@/lib/settings/use-setting';

export { RecoveryScreen as ErrorBoundary } from '@/components/app/recovery-screen';

const WITHOUT_HEADER = { headerShown: false };

/** A route whose guard is false cannot be opened. The first available route takes its place. */
export default function RootLayout(): ReactNode {
  const stackOptions = useStackOptions();
  const hasAnsweredConsent = useSetting('hasAnsweredConsent');
  const sessionStatus = useSessionState('status');

  useEffect(() => SplashScreen.hide(), []);

  return (
    <NavigationTheme>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={!hasAnsweredConsent}>
          <Stack.Screen name="consent" options={WITHOUT_HEADER} />
        </Stack.Protected>
        <Stack.Protected guard={hasAnsweredConsent}>
          <Stack.Protected guard={sessionStatus === 'locked'}>
            <Stack.Screen name="unlock" options={WITHOUT_HEADER} />
          </Stack.Protected>
          <Stack.Protected guard={sessionStatus !== 'signedIn'}>
            <Stack.Screen name="(guest)/sign-in" options={WITHOUT_HEADER} />
            <Stack.Screen name="(guest)/registration" />
          </Stack.Protected>
          <Stack.Protected guard={sessionStatus === 'signedIn'}>
            <Stack.Screen name="(tabs)" options={{ ...WITHOUT_HEADER, animation: 'fade' }} />
            <Stack.Screen name="scanner" options={{ ...WITHOUT_HEADER, presentation: 'fullScreenModal' }} />
            <Stack.Screen name="account/index" />
            <Stack.Screen name="account/password" />
          </Stack.Protected>
          <Stack.Screen name="feedback" />
        </Stack.Protected>
      </Stack>
      <RouteObserver />
    </NavigationTheme>
  );
}
