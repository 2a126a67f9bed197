import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { TINT_COLOR_NAMES, type StatusTone } from '../theme/tones';

type BadgeProps = { label: string; tone?: StatusTone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[TINT_COLOR_NAMES[tone]] }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding its alignment in a row.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
});
