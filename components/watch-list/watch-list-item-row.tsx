import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  IconButton,
  Notice,
  Row,
  sizes,
  spacing,
  Stepper,
  SwipeToRemove,
  Text,
  useLayout,
  useToast,
} from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable } from '@/lib/product/orderable-product';
import { useOpenProduct, type ProductPreview } from '@/lib/product/product-preview';
import { useQuantityInput } from '@/lib/product/use-quantity-input';
import { useAppServices } from '@/lib/services/services-context';
import { getItemName, type WatchListItem } from '@/lib/watch-list/watch-list-edit';

import { useAddToCart } from '../add-to-cart/use-add-to-cart';
import { RemoveButton } from '../list/remove-button';
import { PRODUCT_IMAGE_SIZES, ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';
import { ProductRow } from '../product/product-row';
import { useEditWatchList } from './use-edit-watch-list';

/** The props are flat, so that an edit of another item does not render this row. */
type WatchListItemRowProps = WatchListItem & { listId: string; listName: string; index: number };

export const WatchListItemRow = memo(function WatchListItemRow({
  listId,
  listName,
  index,
  ...item
}: WatchListItemRowProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const editWatchList = useEditWatchList();
  const openProduct = useOpenProduct();
  const list = { id: listId, name: listName };
  const name = getItemName(item);

  function setQuantity(qty: number): void {
    editWatchList({ type: 'setItems', list, items: [{ ...item, qty }], insertIndex: index });
  }

  function removeItem(): void {
    if (!editWatchList({ type: 'removeItem', list, item })) return;
    device.playHaptic('selection');
    showToast({
      message: t.watchList.removed(name),
      action: { label: t.common.undo, onPress: () => setQuantity(item.qty) },
    });
  }

  return (
    <SwipeToRemove label={t.watchList.remove} onRemove={removeItem}>
      <View style={styles.row}>
        <View style={styles.product}>
          {item.product ? (
            <ProductRow product={item.product} addQty={null} requiredQty={item.qty} onPress={openProduct} />
          ) : (
            <ItemWithoutProduct item={item} />
          )}
        </View>
        {item.product && <ItemControls product={item.product} qty={item.qty} onChange={setQuantity} />}
        <View style={styles.removeButton}>
          <RemoveButton label={t.watchList.removeNamed(name)} onPress={removeItem} />
        </View>
      </View>
    </SwipeToRemove>
  );
});

type ItemControlsProps = { product: ProductPreview; qty: number; onChange: (qty: number) => void };

function ItemControls({ product, qty, onChange }: ItemControlsProps): ReactNode {
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const addToCart = useAddToCart();
  const { stepperProps, note } = useQuantityInput({ product, qty, onChange });

  return (
    <>
      <View style={[styles.controls, !isCompact && styles.indented]}>
        <Row wrap gap="md" justify="between">
          <Stepper {...stepperProps} />
          <IconButton
            icon="cart-outline"
            label={t.product.addNamedToCart(product.name)}
            variant="tonal"
            shape="square"
            isDisabled={!isOrderable(product)}
            onPress={() => isOrderable(product) && addToCart([{ product, qty }])}
          />
        </Row>
      </View>
      {note !== null && (
        <View style={styles.note}>
          <Notice variant="plain" message={note} />
        </View>
      )}
    </>
  );
}

function ItemWithoutProduct({ item }: { item: WatchListItem }): ReactNode {
  const { t, formatNumber } = useI18n();
  return (
    <Row gap="md" padding="md">
      <ProductImage imageUrl={null} size="large" />
      <Column accessible flex={1} gap="xxs">
        <ProductName name={getItemName(item)} />
        <Text variant="caption" tone="secondary" isMonospace>
          {item.articleNumber}
        </Text>
        <Text variant="caption" tone="secondary">
          {t.watchList.quantity(formatNumber(item.qty))}
        </Text>
      </Column>
    </Row>
  );
}

// The controls stand beside the product where both fit, and wrap below it elsewhere.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  product: { flexGrow: 1000, flexShrink: 1, flexBasis: 360, paddingRight: sizes.touchTarget - spacing.md },
  removeButton: { position: 'absolute', top: 0, right: 0 },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 310, padding: spacing.md, paddingTop: 0 },
  indented: { paddingLeft: PRODUCT_IMAGE_SIZES.large + 2 * spacing.md },
  note: { width: '100%', padding: spacing.md, paddingTop: 0 },
});
