import type { ReactNode } from 'react';

import { Button, Column, Notice, Row, TextField } from '@/design-system';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { updateRow } from '@/lib/quick-order/review-actions';
import type { Correction, ReviewRow } from '@/lib/quick-order/review-row';
import { useCorrectRow } from '@/lib/quick-order/use-resolve-list';
import { useUserServices } from '@/lib/services/services-context';

/** Keeps its text in the review, because the list unmounts a row that scrolls out of view. */
export function CorrectionForm({ row, correction }: { row: ReviewRow; correction: Correction }): ReactNode {
  const { quickOrder } = useUserServices();
  const { t } = useI18n();
  const { mutate: correctRow, isPending, error } = useCorrectRow(row);
  const hasIdentifier = correction.identifier.trim() !== '';

  function setCorrection(nextCorrection: Correction | null): void {
    updateRow(quickOrder, row.id, { correction: nextCorrection });
  }

  function submitCorrection(): void {
    if (hasIdentifier) correctRow(correction);
  }

  const inputProps = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'search',
    onSubmitEditing: submitCorrection,
  } as const;

  return (
    <Column gap="md" padding="md">
      <TextField
        {...inputProps}
        label={t.quickOrder.item}
        value={correction.identifier}
        error={hasIdentifier ? undefined : t.quickOrder.itemRequired}
        onChangeText={(identifier) => setCorrection({ ...correction, identifier })}
      />
      <TextField
        {...inputProps}
        label={t.quickOrder.quantity}
        value={correction.quantityText}
        onChangeText={(quantityText) => setCorrection({ ...correction, quantityText })}
      />
      {error && <Notice tone="error" variant="plain" message={getErrorMessage(error, t)} />}
      <Row wrap gap="sm">
        <Button
          flex={1}
          variant="outline"
          size="medium"
          label={t.common.cancel}
          isDisabled={isPending}
          onPress={() => setCorrection(null)}
        />
        <Button
          flex={1}
          variant="tonal"
          size="medium"
          label={t.quickOrder.checkAgain}
          isBusy={isPending}
          isDisabled={!hasIdentifier}
          onPress={submitCorrection}
        />
      </Row>
    </Column>
  );
}
