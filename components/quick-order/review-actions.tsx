import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, Column, IconButton, Row } from '@/design-system';
import { calculateTotalCents } from '@/domain/money';
import { useI18n } from '@/lib/i18n/i18n-context';
import { toPricedQuantity } from '@/lib/product/orderable-product';
import { removeRows } from '@/lib/quick-order/review-actions';
import { listReadyItems, type ReviewRow } from '@/lib/quick-order/review-row';
import { useUserServices } from '@/lib/services/services-context';

import { useAddToCart } from '../add-to-cart/use-add-to-cart';
import { NetTotal } from '../product/net-total';
import { AddToWatchListSheet } from '../watch-list/add-to-watch-list-sheet';

/** The total of the ready rows and the actions on them. */
export function ReviewActions({ rows }: { rows: ReviewRow[] }): ReactNode {
  const { quickOrder } = useUserServices();
  const { t, formatMoney } = useI18n();
  const router = useRouter();
  const addToCart = useAddToCart();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const readyItems = listReadyItems(rows);
  const totalCents = calculateTotalCents(
    readyItems.map(({ product, qty }) => toPricedQuantity(product, qty)),
  );
  const unfinishedCount = rows.length - readyItems.length;
  const watchListItems = rows.flatMap(({ selection }) =>
    selection ? { ...selection, articleNumber: selection.product.articleNumber } : [],
  );

  function addReadyRows(): void {
    // The store is ahead of `rows` during a double tap.
    const currentRows = quickOrder.reviewStore.getState().rows;
    const items = listReadyItems(currentRows);
    if (items.length === 0 || addToCart(items) === 'cartFull') return;
    const addedRowIds = items.map((item) => item.rowId);
    removeRows(quickOrder, addedRowIds);
    if (items.length === currentRows.length) router.dismissTo('/cart');
  }

  return (
    <>
      <NetTotal
        formattedAmount={formatMoney(totalCents)}
        note={unfinishedCount > 0 ? t.quickOrder.unfinishedRows(unfinishedCount) : undefined}
      />
      <Row align="stretch" gap="sm">
        <IconButton
          icon="bookmark-outline"
          label={t.quickOrder.saveAsList}
          variant="tonal"
          shape="square"
          size="large"
          isDisabled={watchListItems.length === 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Column flex={1}>
          <Button
            label={readyItems.length > 0 ? t.quickOrder.addToCart(readyItems.length) : t.product.addToCart}
            isDisabled={readyItems.length === 0}
            onPress={addReadyRows}
          />
        </Column>
      </Row>
      <AddToWatchListSheet
        isOpen={isSheetOpen}
        items={watchListItems}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
