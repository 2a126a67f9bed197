import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, spacing, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { updateRow } from '@/lib/quick-order/review-actions';
import { listSelectionOptions, type ReviewRow, type Selection } from '@/lib/quick-order/review-row';
import { useUserServices } from '@/lib/services/services-context';

import { CandidateSummary } from './candidate-summary';

const COLLAPSED_OPTION_COUNT = 3;

export function CandidateList({ row }: { row: ReviewRow }): ReactNode {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const options = listSelectionOptions(row);
  const visibleOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <>
      <View style={styles.prompt}>
        <Text variant="caption" weight="medium" tone="warning">
          {row.problem === 'discontinued' ? t.quickOrder.chooseSuccessor : t.quickOrder.chooseCandidate}
        </Text>
      </View>
      {visibleOptions.map((option, index) => (
        <Fragment key={option.product.articleNumber}>
          {index > 0 && <Divider />}
          <CandidateOption rowId={row.id} option={option} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          size="medium"
          icon="chevron-down"
          label={t.quickOrder.showMore(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function CandidateOption({ rowId, option }: { rowId: number; option: Selection }): ReactNode {
  const { device, quickOrder } = useUserServices();
  const { formatQuantity } = useI18n();
  const quantity = formatQuantity(option.qty, option.product.unit);

  function confirmOption(): void {
    updateRow(quickOrder, rowId, { selection: option });
    device.playHaptic('selection');
  }

  return <CandidateSummary product={option.product} offeredQuantity={quantity} onPress={confirmOption} />;
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
