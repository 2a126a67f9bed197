import type { ReactNode } from 'react';

import { Button, Chip, ChipGroup, Column, Notice, Row, Text } from '@/design-system';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { openCorrection } from '@/lib/quick-order/review-actions';
import { listQuantityCorrections, type ReviewRow } from '@/lib/quick-order/review-row';
import { useCorrectRow } from '@/lib/quick-order/use-resolve-list';
import { useUserServices } from '@/lib/services/services-context';

/** Says why a row has no product to confirm, and offers the way to correct it. */
export function RowProblem({ row }: { row: ReviewRow }): ReactNode {
  const { quickOrder } = useUserServices();
  const { t } = useI18n();

  if (row.problem === 'ambiguousQuantity') return <QuantityQuestion row={row} />;
  return (
    <Row gap="md" padding="md">
      <Text variant="caption" weight="medium" tone="error" flex={1}>
        {row.problem ? t.quickOrder.problems[row.problem] : t.quickOrder.notFound}
      </Text>
      <Button
        variant="tonal"
        size="medium"
        label={t.quickOrder.correct}
        onPress={() => openCorrection(quickOrder, row)}
      />
    </Row>
  );
}

function QuantityQuestion({ row }: { row: ReviewRow }): ReactNode {
  const { t } = useI18n();
  const { mutate: correctRow, isPending, error } = useCorrectRow(row);

  return (
    <Column gap="xs" padding="md">
      <Text variant="caption" weight="medium" tone="warning">
        {t.quickOrder.problems.ambiguousQuantity}
      </Text>
      <ChipGroup>
        {listQuantityCorrections(row).map((correction) => (
          <Chip
            key={correction.quantityText}
            label={correction.quantityText}
            isDisabled={isPending}
            onPress={() => correctRow(correction)}
          />
        ))}
      </ChipGroup>
      {error && <Notice tone="error" variant="plain" message={getErrorMessage(error, t)} />}
    </Column>
  );
}
