import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from './create-app-services';
import type { UserServices } from './user-services';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppProviders ancestor');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = useStore(useAppServices().session.store, (state) => state.userServices);
  if (!userServices) throw new Error('useUserServices requires a signed-in user');
  return userServices;
}
