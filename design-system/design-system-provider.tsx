import type { ReactElement, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from './overlays/overlay-host';
import { ToastProvider } from './overlays/toast-provider';
import { AccessibilitySettingsProvider } from './theme/accessibility-settings';

/** Mount it inside every provider whose context the content of a `Sheet` reads. */
export function DesignSystemProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <AccessibilitySettingsProvider>
          <ToastProvider>
            <OverlayHost>{children}</OverlayHost>
          </ToastProvider>
        </AccessibilitySettingsProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
