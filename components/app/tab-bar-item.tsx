import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FONT_FAMILIES, Icon, radii, spacing, Touchable, useTheme, type IconName } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

const MAX_BADGE_COUNT = 99;

type TabBarItemProps = {
  label: string;
  icon: IconName;
  /** Shown as a badge unless it is 0. */
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
};

/** As in the system's tab bars, the label does not scale. A long press enlarges it on iOS. */
export function TabBarItem({ label, icon, itemCount, isSelected, onPress }: TabBarItemProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();

  return (
    <Touchable
      role="tab"
      aria-label={itemCount > 0 ? `${label}, ${t.common.itemCount(itemCount)}` : label}
      aria-selected={isSelected}
      accessibilityLargeContentTitle={label}
      accessibilityShowsLargeContentViewer
      flex={1}
      onPress={onPress}
    >
      <View style={styles.item}>
        <Icon name={icon} size="lg" tone={isSelected ? 'accent' : 'secondary'} />
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { color: isSelected ? colors.accent : colors.textSecondary }]}
        >
          {label}
        </Text>
        {itemCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.accent, outlineColor: colors.surface }]}>
            <Text allowFontScaling={false} style={[styles.count, { color: colors.onAccent }]}>
              {itemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : itemCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', paddingVertical: 6 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  count: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 18, textAlign: 'center' },
});
