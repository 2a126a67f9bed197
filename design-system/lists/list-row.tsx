import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  isDisabled,
  isBusy,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} size="lg" tone={isDestructive ? 'error' : 'secondary'} /> : leading}
      <View accessible={!onPress} style={styles.text}>
        <View style={styles.titles}>
          <Text weight={subtitle ? 'semibold' : 'regular'} tone={isDestructive ? 'error' : 'default'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text tone="secondary">{value}</Text> : null}
      </View>
      {isBusy ? <Spinner /> : trailing}
      {hasChevron && <Icon name="chevron-forward" tone="secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <BasePressable
      feedback="highlight"
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      isDisabled={isDisabled}
      isBusy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeControl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    minWidth: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xxs,
  },
  titles: { flexShrink: 1 },
});
