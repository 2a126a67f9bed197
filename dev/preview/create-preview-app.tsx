import './app.css';

import type { ComponentType } from 'react';
import { TextInput } from 'react-native';

import { AppRoot } from '@/components/app/app-root';
import { systemClock } from '@/domain/clock';
import { createAppServices } from '@/lib/services/create-app-services';

import { API_BASE_URL } from './api-base-url';
import { createBrowserDevice } from './create-browser-device';

export function createPreviewApp(): ComponentType {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const { adapters, controls } = createBrowserDevice();
  window.deviceControls = controls;

  const services = createAppServices({
    deviceAdapters: adapters,
    apiBaseUrl: API_BASE_URL,
    clock: systemClock,
  });

  return function PreviewApp() {
    return <AppRoot services={services} />;
  };
}
