import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/components/app/app-root';
import { systemClock } from '@/domain/clock';
import { expoDeviceAdapters } from '@/lib/device/expo/expo-device-adapters';
import { parseApiBaseUrl } from '@/lib/device/parse-api-base-url';
import { createAppServices } from '@/lib/services/create-app-services';

// AppRoot hides the splash screen when the first screen is ready.
void preventAutoHideAsync();

const services = createAppServices({
  deviceAdapters: expoDeviceAdapters,
  apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
  clock: systemClock,
});

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
