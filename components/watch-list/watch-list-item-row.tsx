import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  IconButton,
  Notice,
  Row,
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

  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t.watchList.removeNamed(name)}
      size="small"
      tone="secondary"
      onPress={removeItem}
    />
  );

  return (
    <SwipeToRemove label={t.watchList.remove} onRemove={removeItem}>
      {item.product ? (
        <View style={styles.row}>
          <View style={styles.product}>
            <ProductRow product={item.product} addQty={null} requiredQty={item.qty} onPress={openProduct} />
          </View>
          <ItemControls
            product={item.product}
            qty={item.qty}
            onChange={setQuantity}
            removeButton={removeButton}
          />
        </View>
      ) : (
        <UnsyncedItem item={item} removeButton={removeButton} />
      )}
    </SwipeToRemove>
  );
});

type ItemControlsProps = {
  product: ProductPreview;
  qty: number;
  onChange: (qty: number) => void;
  removeButton: ReactNode;
};

function ItemControls({ product, qty, onChange, removeButton }: ItemControlsProps): ReactNode {
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const addToCart = useAddToCart();
  const { stepperProps, note } = useQuantityInput({ product, qty, onChange });

  return (
    <View style={styles.controls}>
      <Row wrap gap="md">
        <View style={[styles.belowImage, isCompact && styles.belowSmallImage]}>{removeButton}</View>
        <Stepper {...stepperProps} />
        <View style={styles.cartButton}>
          <IconButton
            icon="cart-outline"
            label={t.product.addNamedToCart(product.name)}
            variant="tonal"
            shape="square"
            isDisabled={!isOrderable(product)}
            onPress={() => isOrderable(product) && addToCart([{ product, qty }])}
          />
        </View>
      </Row>
      {note !== null && <Notice variant="plain" message={note} />}
    </View>
  );
}

function UnsyncedItem({ item, removeButton }: { item: WatchListItem; removeButton: ReactNode }): ReactNode {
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
      {removeButton}
    </Row>
  );
}

// The controls stand beside the product where both fit, and wrap below it elsewhere.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  product: { flexGrow: 1000, flexShrink: 1, flexBasis: 360 },
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 310,
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
  },
  belowImage: { flexGrow: 1, alignItems: 'center', maxWidth: PRODUCT_IMAGE_SIZES.large },
  belowSmallImage: { maxWidth: PRODUCT_IMAGE_SIZES.small },
  cartButton: { marginLeft: 'auto' },
});
