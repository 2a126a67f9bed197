import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '../overlays/toast-outlet';
import { useTheme } from '../theme/theme';
import { spacing, type Spacing } from '../theme/tokens';
import { ActionBar } from './action-bar';
import { contentWidthStyles, type ContentWidth } from './content-width';
import { KeyboardStickyView } from './keyboard-sticky-view';
import { RefreshControl } from './refresh-control';
import { useContentPadding } from './use-content-padding';
import { useMeasuredHeight } from './use-measured-height';

// Space below the caret for the rest of the field and its error text.
const CARET_CLEARANCE = spacing.xxxl;

type ScreenProps = {
  /** Stays above the content, inside the gutter. */
  header?: ReactNode;
  /** The bottom action bar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Scrolls and pads `children`. Otherwise they fill the screen without padding, as a list requires. */
  isScrollable?: boolean;
  /** The space between the `children` of a scrollable screen. */
  gap?: Spacing;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** The safe-area edges to inset: `top` without a native header, `bottom` without a tab bar. */
  edges?: readonly ('top' | 'bottom')[];
  width?: ContentWidth;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable,
  gap = 'md',
  onRefresh,
  isRefreshing = false,
  edges = [],
  width = 'full',
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const topInset = edges.includes('top') ? insets.top : 0;
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const contentBottomInset = footer ? 0 : bottomInset;
  const widthStyle = contentWidthStyles[width];

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: topInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      {header ? (
        <View style={[styles.header, widthStyle, { paddingHorizontal: padding.paddingHorizontal }]}>
          {/* Unlike padding, the gap after this view collapses if `header` renders nothing. */}
          <View />
          {header}
        </View>
      ) : null}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
            contentContainerStyle={[styles.grow, { paddingBottom: contentBottomInset }]}
          >
            <View style={[styles.grow, widthStyle, padding, { gap: spacing[gap] }]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, widthStyle, { paddingBottom: contentBottomInset }]}>{children}</View>
        )}
        <ToastOutlet host={footer ? 'screenWithFooter' : 'screen'} bottomInset={contentBottomInset} />
      </View>
      <KeyboardStickyView bottomInset={bottomInset} onLayout={measureFooter}>
        {footer ? (
          <ActionBar bottomInset={bottomInset} width={width}>
            {footer}
          </ActionBar>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
});
