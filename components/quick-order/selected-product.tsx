import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Notice, Row, spacing, Stepper, Text } from '@/design-system';
import { calculateLineTotalCents } from '@/domain/money';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable, toPricedQuantity } from '@/lib/product/orderable-product';
import { useOpenProduct } from '@/lib/product/product-preview';
import { useQuantityInput } from '@/lib/product/use-quantity-input';
import { updateRow } from '@/lib/quick-order/review-actions';
import type { ReviewRow, Selection } from '@/lib/quick-order/review-row';
import { useUserServices } from '@/lib/services/services-context';

import { CandidateSummary } from './candidate-summary';

function getWarning(row: ReviewRow, { product, qty }: Selection, t: Dictionary): string | null {
  if (!isOrderable(product)) return t.quickOrder.priceOnRequest;
  const hasEditedQuantity = qty !== product.qty;
  if (hasEditedQuantity) return null;
  if (product.hasUnitMismatch) return t.quickOrder.unitMismatch(row.quantityText);
  return row.requestedQty === null ? t.quickOrder.noQuantity : null;
}

export function SelectedProduct({ row, selection }: { row: ReviewRow; selection: Selection }): ReactNode {
  const { quickOrder } = useUserServices();
  const { t, formatMoney } = useI18n();
  const openProduct = useOpenProduct();
  const { product, qty } = selection;
  const { stepperProps, note } = useQuantityInput({
    product,
    qty,
    requestedQty: product.requestedQty,
    onChange: (nextQty) => updateRow(quickOrder, row.id, { selection: { product, qty: nextQty } }),
  });
  const warning = getWarning(row, selection, t);

  return (
    <>
      <CandidateSummary product={product} onPress={() => openProduct(product)} />
      <View style={styles.controls}>
        <Row wrap gap="sm" justify="between">
          <Row gap="xs">
            <Stepper {...stepperProps} />
            {row.status !== 'matched' && (
              <IconButton
                icon="swap-horizontal"
                label={t.quickOrder.otherMatches}
                onPress={() => updateRow(quickOrder, row.id, { selection: null })}
              />
            )}
          </Row>
          {isOrderable(product) && (
            <Text variant="heading" flex={0}>
              {formatMoney(calculateLineTotalCents(toPricedQuantity(product, qty)))}
            </Text>
          )}
        </Row>
        {note && <Notice variant="plain" message={note} />}
        {warning && <Notice variant="plain" tone="warning" message={warning} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
