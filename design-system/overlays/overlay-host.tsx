import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastOutlet } from './toast-outlet';

/**
 * Renders the sheets and toasts of `children`. iOS presents a modal route above the app's root view,
 * so such a route wraps its content in an `OverlayHost` of its own.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastOutlet host="window" />
    </GestureHandlerRootView>
  );
}
