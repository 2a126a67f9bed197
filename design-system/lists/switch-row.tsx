import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAccessibilitySettings } from '../theme/accessibility-settings';
import { useTheme } from '../theme/theme';
import { durationsMs, radii, shadows, spacing } from '../theme/tokens';
import { ListRow, type ListRowProps } from './list-row';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isBusy'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const { isMotionReduced } = useAccessibilitySettings();

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.controlTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onAccent : colors.onDark,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? '0ms' : `${durationsMs.fast}ms`,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, boxShadow: shadows.raised },
});
