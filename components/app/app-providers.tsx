import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';

import { DesignSystemProvider, FONT_ASSETS } from '@/design-system';
import { I18nProvider } from '@/lib/i18n/i18n-context';
import { startAppServices, type AppServices } from '@/lib/services/create-app-services';
import { AppServicesContext } from '@/lib/services/services-context';
import { useStore } from 'zustand';

type AppProvidersProps = { services: AppServices; children: ReactNode };

/** Starts `services`, and renders nothing behind the splash screen until fonts and state have loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isRestoring = useStore(services.session.store, (state) => state.status === 'restoring');

  useEffect(() => startAppServices(services), [services]);

  const areFontsLoading = !areFontsLoaded && !fontError;
  if (isRestoring || areFontsLoading) return null;

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nProvider>
          <DesignSystemProvider>{children}</DesignSystemProvider>
        </I18nProvider>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
