import type { ReactNode } from 'react';

import { Chip, ChipGroup, Column, TextField, useLayout } from '@/design-system';
import { MAX_ORDER_REFERENCE_LENGTH } from '@/domain/limits';
import { suggestReferences } from '@/lib/checkout/suggest-references';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOrders } from '@/lib/order/use-orders';

export function ReferenceField(): ReactNode {
  const { t } = useI18n();
  const { isWide } = useLayout();
  const [reference, setReference] = useDraftField('reference');
  const { data: orders = [] } = useOrders('');
  const recentReferences = orders.map((order) => order.reference);

  return (
    <Column gap="xs">
      <TextField
        label={t.checkout.reference}
        placeholder={t.checkout.referencePlaceholder}
        value={reference}
        onChangeText={setReference}
        maxLength={MAX_ORDER_REFERENCE_LENGTH}
        counter={reference && `${reference.length} / ${MAX_ORDER_REFERENCE_LENGTH}`}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ChipGroup isScrollable={!isWide}>
        {suggestReferences(recentReferences, reference).map((suggestion) => (
          <Chip
            key={suggestion}
            icon="time-outline"
            label={suggestion}
            aria-label={t.checkout.applyReference(suggestion)}
            onPress={() => setReference(suggestion)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
