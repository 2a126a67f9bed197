import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../controls/button';
import { IsInsideSheetContext } from '../controls/sheet-input';
import { ActionBar } from '../layout/action-bar';
import { useMeasuredHeight } from '../layout/use-measured-height';
import { ThemeOverride, useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { useOpenSheetRegistration } from './overlay-host';
import { SheetHeader } from './sheet-header';
import { SheetScrollView } from './sheet-scroll-view';
import { useSheetPresentation } from './use-sheet-presentation';

const MIN_HEIGHT = 120;

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The accessible name of the backdrop, which closes the sheet. */
  closeLabel: string;
  headerAction?: Action;
  footer?: ReactNode;
  /** Rendered in the nearest `OverlayHost`, so it sees only the contexts above that host. */
  children: ReactNode;
};

export function Sheet({
  isOpen,
  onClose,
  title,
  closeLabel,
  headerAction,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors, isDark } = useTheme();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);
  useOpenSheetRegistration(isOpen);

  // The library's dynamic sizing measures the scroll content alone, without a fixed header and footer.
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const topInset = insets.top + spacing.xl;
  const height = Math.min(headerHeight + contentHeight + footerHeight, windowSize.height - topInset);
  const snapPoints = useMemo(() => [Math.max(height, MIN_HEIGHT)], [height]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel={closeLabel}
        accessibilityHint={title}
      />
    ),
    [closeLabel, title],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors.background, outlineColor: colors.border }}
      containerComponent={SheetContainer}
      handleComponent={null}
      enableBlurKeyboardOnGesture
      enableDynamicSizing={false}
      keyboardBlurBehavior="restore"
      snapPoints={snapPoints}
      stackBehavior="push"
      topInset={topInset}
      style={{ marginHorizontal: Math.max(windowSize.width - sizes.formWidth, 0) / 2 }}
    >
      <ThemeOverride scheme={isDark ? 'dark' : 'light'}>
        <IsInsideSheetContext value>
          <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
            <SheetHeader title={title} action={headerAction} onLayout={measureHeader} />
            <SheetScrollView bottomInset={footer ? 0 : insets.bottom} onContentLayout={measureContent}>
              {children}
            </SheetScrollView>
            <View onLayout={measureFooter}>
              {footer ? <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar> : null}
            </View>
          </View>
        </IsInsideSheetContext>
      </ThemeOverride>
    </BottomSheetModal>
  );
}

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Replaces the library's background, which has a fixed English accessibility label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    outlineStyle: 'solid',
    outlineWidth: 1,
    pointerEvents: 'none',
  },
  dialog: { flex: 1 },
});
