import { useState, type ReactNode } from 'react';

import { ConfirmDialog, Row, Text, TextLink } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { closeReview } from '@/lib/quick-order/review-actions';
import { useReview } from '@/lib/quick-order/use-review';
import { useUserServices } from '@/lib/services/services-context';

/** Names the list and leads back to its entry. */
export function ReviewToolbar({ visibleRowCount }: { visibleRowCount: number }): ReactNode {
  const { quickOrder } = useUserServices();
  const { t, formatNumber } = useI18n();
  const fileName = useReview(({ source }) => (source?.type === 'file' ? source.name : null));
  const rowCount = useReview((review) => review.rows.length);
  const hasEdits = useReview((review) => review.hasEdits);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const allRows = t.quickOrder.rowCount(rowCount);

  return (
    <>
      <Row gap="md">
        <Text weight="semibold" flex={1} numberOfLines={2}>
          {visibleRowCount < rowCount
            ? t.quickOrder.filteredRowCount(formatNumber(visibleRowCount), allRows)
            : allRows}
          {fileName && (
            <Text weight="regular" tone="secondary">
              {` · ${fileName}`}
            </Text>
          )}
        </Text>
        <TextLink
          label={fileName ? t.quickOrder.newList : t.quickOrder.editList}
          onPress={() => (hasEdits ? setIsDialogOpen(true) : closeReview(quickOrder))}
        />
      </Row>
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t.quickOrder.discardTitle}
        message={t.quickOrder.discardMessage}
        confirmLabel={t.quickOrder.discard}
        cancelLabel={t.common.cancel}
        onConfirm={() => closeReview(quickOrder)}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
