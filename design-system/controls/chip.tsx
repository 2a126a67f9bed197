import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import type { Action } from './button';

type ChipProps = Action & {
  icon?: IconName;
  count?: number | string;
  /** A selected `checkbox` or `radio` shows a check mark. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Shows a cross. The whole chip is the target, so `onPress` removes it. */
  isRemovable?: boolean;
  isDisabled?: boolean;
  tone?: 'default' | 'accent';
  'aria-label'?: string;
};

export function Chip({
  label,
  icon,
  count,
  role = 'button',
  isRemovable = false,
  isSelected = isRemovable,
  tone = isSelected ? 'accent' : 'default',
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isCheckable = role !== 'button';
  const leadingIcon = isCheckable && isSelected ? 'checkmark' : icon;
  const stateProps = isCheckable ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <BasePressable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      {...stateProps}
      {...pressableProps}
      style={styles.target}
    >
      <View style={[styles.chip, colorStyle]}>
        {leadingIcon && <Icon name={leadingIcon} size="sm" tone={tone} />}
        <View style={styles.labels}>
          <Text weight="medium" tone={tone}>
            {label}
          </Text>
          {count !== undefined && (
            <Text variant="caption" tone="secondary" flex={0}>
              {count}
            </Text>
          )}
        </View>
        {isRemovable && <Icon name="close" size="sm" tone={tone} />}
      </View>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', flexShrink: 1, alignItems: 'baseline', gap: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
});
