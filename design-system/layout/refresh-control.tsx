import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/theme';

/** Forwards every prop, because on Android a scroll view injects `style` and `children`. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
      {...props}
    />
  );
}
