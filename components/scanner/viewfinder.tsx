import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, Spinner, Text, useLayout, useTheme } from '@/design-system';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Scanner } from '@/lib/scanner/use-scanner';

const MAX_FRAME_WIDTH = 290;
const MAX_FRAME_HEIGHT = 180;

// Both are fractions of the window height.
const FRAME_HEIGHT_RATIO = 0.24;
const FRAME_CENTER_RATIO = 0.4;

type HintKey = keyof Dictionary['scanner']['hints'];

const RESULT_HINT_KEYS = new Set<HintKey>(['added', 'pending', 'failure']);

const FRAME_COLOR_NAMES = {
  lookup: 'onDark',
  capture: 'onDark',
  busy: 'accent',
  added: 'success',
  pending: 'success',
  failure: 'error',
} as const;

function getHintKey({ isBusy, failure, lastCapture, mode }: Scanner): HintKey {
  if (isBusy) return 'busy';
  if (failure) return 'failure';
  return lastCapture?.outcome ?? mode;
}

export function Viewfinder({ scanner }: { scanner: Scanner }): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();
  const { height } = useWindowDimensions();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const hintKey = getHintKey(scanner);
  // The panel reports the same result and needs the space.
  const isHintHidden = isCompact && RESULT_HINT_KEYS.has(hintKey);
  const frameHeight = Math.min(height * FRAME_HEIGHT_RATIO, MAX_FRAME_HEIGHT);
  const frameTop = height * FRAME_CENTER_RATIO - frameHeight / 2 - insets.top;

  return (
    <View style={styles.viewfinder}>
      <View style={[styles.spacer, { height: frameTop }]} />
      <View
        style={[styles.frame, { height: frameHeight, borderColor: colors[FRAME_COLOR_NAMES[hintKey]] }]}
      />
      {!isHintHidden && (
        <View style={[styles.hint, { backgroundColor: colors.overlay }]}>
          {scanner.isBusy && <Spinner tone="onDark" />}
          <Text tone="onDark" align="center">
            {t.scanner.hints[hintKey]}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.xl,
  },
  // A tall panel pushes the frame up as far as the toolbar.
  spacer: { flexShrink: 1, minHeight: sizes.touchTarget + spacing.xl },
  frame: {
    width: '100%',
    maxWidth: MAX_FRAME_WIDTH,
    marginBottom: spacing.md,
    borderWidth: 3,
    borderRadius: radii.sheet,
  },
  // The background keeps the hint legible on a white label.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
