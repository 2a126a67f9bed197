import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

const SEGMENT_INSET = 3;

type SegmentedControlProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.horizontal, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <BasePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.selectedSegment, boxShadow: shadows.raised },
              ]}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'default' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </BasePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.tile },
  horizontal: { flexDirection: 'row' },
  target: { minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  equalWidth: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile - SEGMENT_INSET,
  },
});
