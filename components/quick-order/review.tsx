import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Column, Row, Screen, spacing, useContentPadding, useLayout } from '@/design-system';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { getRowGroup, type ReviewRow, type RowGroup } from '@/lib/quick-order/review-row';
import { useReview } from '@/lib/quick-order/use-review';

import { GroupedFlashList } from '../list/grouped-flash-list';
import { KeyboardAwareListScrollView } from '../list/keyboard-aware-list-scroll-view';
import { ConnectionBanner } from '../state/connection-banner';
import { GroupFilter } from './group-filter';
import { ReviewActions } from './review-actions';
import { ReviewToolbar } from './review-toolbar';
import { RowCard } from './row-card';

/** The second step: check every row, then add the finished ones to the cart. */
export function Review(): ReactNode {
  const { isWide } = useLayout();
  const isOffline = useIsOffline();
  const contentPadding = useContentPadding();
  const rows = useReview((review) => review.rows);
  const [selectedGroup, setSelectedGroup] = useState<RowGroup | null>(null);
  const visibleRows = selectedGroup ? rows.filter((row) => getRowGroup(row) === selectedGroup) : rows;
  if (selectedGroup && visibleRows.length === 0) setSelectedGroup(null);

  const filter = <GroupFilter rows={rows} selectedGroup={selectedGroup} onSelect={setSelectedGroup} />;
  const actions = <ReviewActions rows={rows} />;

  return (
    <Screen header={isOffline && <ConnectionBanner />} footer={!isWide && actions}>
      <Row flex={1} align="stretch">
        <Column flex={1}>
          <GroupedFlashList
            key={selectedGroup}
            items={visibleRows}
            getKey={getRowKey}
            renderRow={renderRow}
            variant="cards"
            renderScrollComponent={KeyboardAwareListScrollView}
            ListHeaderComponent={
              <>
                {!isWide && filter}
                <ReviewToolbar visibleRowCount={visibleRows.length} />
              </>
            }
          />
        </Column>
        {isWide && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.pane}
            contentContainerStyle={[contentPadding, styles.paneContent]}
          >
            {filter}
            <Card gap="md">{actions}</Card>
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
}

function getRowKey(row: ReviewRow): string {
  return String(row.id);
}

// The key keeps a recycled cell from showing the state of another row.
function renderRow(row: ReviewRow): ReactNode {
  return <RowCard key={row.id} row={row} />;
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, width: '36%', minWidth: 368 },
  paneContent: { gap: spacing.md, paddingLeft: 0 },
});
