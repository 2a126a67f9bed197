import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppServices } from '@/lib/services/create-app-services';

import { AppProviders } from './app-providers';

const routeContext = require.context('../../app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
