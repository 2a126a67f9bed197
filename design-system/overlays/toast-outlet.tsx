import { useIsFocused } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useId, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardStickyView } from '../layout/keyboard-sticky-view';
import { sizes, spacing } from '../theme/tokens';
import { Toast } from './toast';
import { ToastStateContext, useToast } from './toast-provider';

// Only a `Screen` knows where its bottom bars begin, so the other hosts show the toast at the top.
const HOSTS = {
  window: { priority: 0, edge: 'top' },
  screen: { priority: 1, edge: 'bottom' },
  screenWithFooter: { priority: 2, edge: 'bottom' },
  windowWithSheet: { priority: 3, edge: 'top' },
} as const;

const HEADER_CLEARANCE = sizes.touchTarget + spacing.sm;

type ToastOutletProps = { host: keyof typeof HOSTS; bottomInset?: number };

/** Renders the current toast over its parent view, unless it belongs to a route without focus. */
export function ToastOutlet(props: ToastOutletProps): ReactElement {
  const isInsideRoute = use(NavigationContext) !== undefined;
  return isInsideRoute ? <RouteOutlet {...props} /> : <RegisteredOutlet {...props} />;
}

function RouteOutlet(props: ToastOutletProps): ReactElement | null {
  const isFocused = useIsFocused();
  return isFocused ? <RegisteredOutlet {...props} /> : null;
}

function RegisteredOutlet({ host, bottomInset = 0 }: ToastOutletProps): ReactElement | null {
  const id = useId();
  const insets = useSafeAreaInsets();
  const { toast, activeOutletId } = use(ToastStateContext);
  const { registerOutlet } = useToast();
  const { priority, edge } = HOSTS[host];

  useLayoutEffect(() => registerOutlet({ id, priority }), [id, priority, registerOutlet]);

  if (!toast || activeOutletId !== id) return null;

  const content = <Toast key={toast.message} {...toast} />;
  if (edge === 'top')
    return <View style={[styles.outlet, { top: insets.top + HEADER_CLEARANCE }]}>{content}</View>;

  return (
    <KeyboardStickyView bottomInset={bottomInset} style={[styles.outlet, { bottom: bottomInset }]}>
      {content}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
});
