import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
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
  isBusy,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon ? <Icon name={icon} size="lg" tone={isDestructive ? 'error' : 'secondary'} /> : leading}
      <View style={styles.body}>
        <View accessible={!onPress} style={[styles.text, isLargeText && styles.largeText]}>
          <View style={styles.titles}>
            <Text weight="medium" tone={isDestructive ? 'error' : 'default'}>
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
      </View>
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
    paddingVertical: spacing.md,
  },
  // `trailing` wraps below the text when it would leave the text less than its `flexBasis`.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  text: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  largeText: { flexBasis: '70%' },
  titles: { flexShrink: 1 },
});
