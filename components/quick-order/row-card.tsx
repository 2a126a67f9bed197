import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, Divider, IconButton, Row, spacing, Text, useToast } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { openCorrection, removeRows } from '@/lib/quick-order/review-actions';
import { getRowGroup, type ReviewRow } from '@/lib/quick-order/review-row';
import { useUserServices } from '@/lib/services/services-context';
import { useSetting } from '@/lib/settings/use-setting';

import { RemoveButton } from '../list/remove-button';
import { CandidateList } from './candidate-list';
import { CorrectionForm } from './correction-form';
import { GROUP_APPEARANCES } from './group-appearances';
import { RowProblem } from './row-problem';
import { SelectedProduct } from './selected-product';

type RowProps = { row: ReviewRow };

export const RowCard = memo(function RowCard({ row }: RowProps): ReactNode {
  return (
    <Column testID="quick-order-row">
      <RowHeading row={row} />
      <Divider />
      <RowContent row={row} />
    </Column>
  );
});

function RowContent({ row }: RowProps): ReactNode {
  if (row.correction) return <CorrectionForm row={row} correction={row.correction} />;
  if (row.selection) return <SelectedProduct row={row} selection={row.selection} />;
  if (row.qty !== null && row.candidates.length > 0) return <CandidateList row={row} />;
  return <RowProblem row={row} />;
}

function RowHeading({ row }: RowProps): ReactNode {
  const { device, quickOrder } = useUserServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const { rowNumber } = row;
  const group = getRowGroup(row);
  // The other cells of a table can hold prices.
  const cells = useSetting('arePricesHidden')
    ? [row.quantityText, row.identifier]
    : row.rawText.split(/[;\t]/);
  const text = cells.filter(Boolean).join(' · ');

  function removeRow(): void {
    const undoRemoval = removeRows(quickOrder, [row.id]);
    device.playHaptic('selection');
    showToast({
      message: t.quickOrder.rowRemoved(rowNumber),
      action: { label: t.common.undo, onPress: undoRemoval },
    });
  }

  return (
    <View style={styles.heading}>
      <Row
        accessible
        aria-label={[t.quickOrder.row(rowNumber), text, t.quickOrder.groups[group]].join(', ')}
        flex={1}
        gap="sm"
        paddingVertical="sm"
      >
        <Badge {...GROUP_APPEARANCES[group]} label={t.quickOrder.row(rowNumber)} />
        <Text variant="caption" isMonospace flex={1} numberOfLines={4}>
          {text}
        </Text>
      </Row>
      {!row.correction && (
        <IconButton
          icon="create-outline"
          label={t.quickOrder.editRow(rowNumber)}
          size="small"
          tone="secondary"
          onPress={() => openCorrection(quickOrder, row)}
        />
      )}
      <RemoveButton label={t.quickOrder.removeRow(rowNumber)} onPress={removeRow} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
});
