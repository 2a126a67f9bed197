import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAccessibilitySettings } from '../theme/accessibility-settings';
import { ToastOutlet } from './toast-outlet';

const ChangeOpenSheetCountContext = createContext<((delta: number) => void) | null>(null);

/**
 * Renders the sheets and toasts of `children`. iOS presents a modal route above the app's root view,
 * so such a route wraps its content in an `OverlayHost` of its own.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, changeOpenSheetCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  const hasOpenSheet = openSheetCount > 0;
  // TalkBack ignores a sheet's `aria-modal`, so the content behind the sheet is hidden from it here.
  const isContentHidden = useAccessibilitySettings().isScreenReaderEnabled && hasOpenSheet;

  return (
    <GestureHandlerRootView>
      <ChangeOpenSheetCountContext value={changeOpenSheetCount}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            importantForAccessibility={isContentHidden ? 'no-hide-descendants' : 'auto'}
            style={styles.content}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </ChangeOpenSheetCountContext>
      <ToastOutlet host={hasOpenSheet ? 'windowWithSheet' : 'window'} />
    </GestureHandlerRootView>
  );
}

/** Reports an open sheet to the nearest `OverlayHost` while `isOpen` is true. */
export function useOpenSheetRegistration(isOpen: boolean): void {
  const changeOpenSheetCount = use(ChangeOpenSheetCountContext);

  // As a layout effect, it moves the toast of a closing sheet to its final outlet before the first paint.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    changeOpenSheetCount?.(1);
    return () => changeOpenSheetCount?.(-1);
  }, [isOpen, changeOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
