import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, Spinner, Text, useTheme } from '@/design-system';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Scanner } from '@/lib/scanner/use-scanner';

const FRAME_WIDTH = 290;
const FRAME_HEIGHT = 180;

type HintKey = keyof Dictionary['scanner']['hints'];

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
  const hintKey = getHintKey(scanner);

  return (
    <View style={styles.viewfinder}>
      <View style={[styles.frame, { borderColor: colors[FRAME_COLOR_NAMES[hintKey]] }]} />
      <View style={[styles.hint, { backgroundColor: colors.overlay }]}>
        {scanner.isBusy && <Spinner tone="onDark" />}
        <Text tone="onDark" align="center">
          {t.scanner.hints[hintKey]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: 'absolute',
    top: '40%',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: -FRAME_HEIGHT / 2,
  },
  frame: {
    width: '100%',
    maxWidth: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    borderWidth: 3,
    borderRadius: radii.sheet,
  },
  // The background keeps the hint legible on a white label.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
