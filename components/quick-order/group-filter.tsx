import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, radii, Row, spacing, Text, Touchable, useLayout, useTheme } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getRowGroup, ROW_GROUPS, type ReviewRow, type RowGroup } from '@/lib/quick-order/review-row';

import { GROUP_APPEARANCES } from './group-appearances';

type GroupFilterProps = {
  rows: ReviewRow[];
  selectedGroup: RowGroup | null;
  onSelect: (group: RowGroup | null) => void;
};

/** Counts the rows of each group. A tap shows only that group, and a second tap shows all rows again. */
export function GroupFilter({ rows, selectedGroup, onSelect }: GroupFilterProps): ReactNode {
  const Container = useLayout().isLargeText ? Column : Row;
  return (
    <Container align="stretch" gap="sm">
      {ROW_GROUPS.map((group) => (
        <GroupTile
          key={group}
          group={group}
          rowCount={rows.filter((row) => getRowGroup(row) === group).length}
          isSelected={group === selectedGroup}
          onPress={() => onSelect(group === selectedGroup ? null : group)}
        />
      ))}
    </Container>
  );
}

type GroupTileProps = { group: RowGroup; rowCount: number; isSelected: boolean; onPress: () => void };

function GroupTile({ group, rowCount, isSelected, onPress }: GroupTileProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { icon, tone } = GROUP_APPEARANCES[group];
  const label = t.quickOrder.groups[group];
  const borderColor = isSelected ? colors.accent : colors.surface;

  return (
    <Touchable
      flex={isLargeText ? undefined : 1}
      role="checkbox"
      aria-label={`${label}, ${rowCount}`}
      aria-checked={isSelected}
      isDisabled={rowCount === 0}
      onPress={onPress}
    >
      <View
        style={[
          styles.tile,
          isLargeText && styles.singleLine,
          { backgroundColor: colors.surface, borderColor },
        ]}
      >
        <Row gap="xs">
          <Icon name={icon} size="sm" tone={rowCount > 0 ? tone : 'secondary'} />
          <Text variant="title">{formatNumber(rowCount)}</Text>
        </Row>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  singleLine: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
});
