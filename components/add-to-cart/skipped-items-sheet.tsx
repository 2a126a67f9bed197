import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Column, ListGroup, Row, Sheet, spacing, Text } from '@/design-system';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { RequestedItem } from '@/lib/product/orderable-product';
import { useOpenProduct, type ProductPreview } from '@/lib/product/product-preview';
import { useProduct } from '@/lib/product/use-product';

import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';
import { SuccessorRow } from '../product/successor-row';

type SkippedItemsSheetProps = { isOpen: boolean; items: RequestedItem[]; onClose: () => void };

/** Lists the items that could not be added, and offers their successors without substituting them. */
export function SkippedItemsSheet({ isOpen, items, onClose }: SkippedItemsSheetProps): ReactNode {
  const { t } = useI18n();
  const openProduct = useOpenProduct();

  function openSuccessor(product: ProductPreview): void {
    onClose();
    openProduct(product);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t.product.skippedTitle(items.length)}
      closeLabel={t.common.close}
      footer={<Button label={t.common.done} onPress={onClose} />}
    >
      {items.map((item) => (
        <ListGroup key={item.articleNumber}>
          <SkippedItem item={item} />
          {item.product?.successorArticleNumber && (
            <Successor
              articleNumber={item.product.successorArticleNumber}
              skippedItem={item}
              onPress={openSuccessor}
            />
          )}
        </ListGroup>
      ))}
    </Sheet>
  );
}

function getSkipReason({ product }: RequestedItem, t: Dictionary): string {
  if (!product) return t.product.noLongerListed;
  return product.isDiscontinued ? t.product.discontinued : t.product.priceOnRequest;
}

function SkippedItem({ item }: { item: RequestedItem }): ReactNode {
  const { t } = useI18n();
  return (
    <Row accessible align="start" gap="md" padding="md">
      <ProductImage imageUrl={item.product?.imageUrls[0]} size="large" />
      <Column flex={1} gap="xxs">
        <ProductName name={item.name} />
        <Text variant="caption" tone="secondary" isMonospace>
          {item.articleNumber}
        </Text>
        <Badge tone="error" icon="close-circle" label={getSkipReason(item, t)} />
      </Column>
    </Row>
  );
}

type SuccessorProps = {
  articleNumber: string;
  skippedItem: RequestedItem;
  onPress: (product: ProductPreview) => void;
};

function Successor({ articleNumber, skippedItem, onPress }: SuccessorProps): ReactNode {
  const { t } = useI18n();
  const { data: product } = useProduct(articleNumber);
  const hasSameUnit = product?.unit === skippedItem.product?.unit;
  return (
    <Column>
      <View style={[styles.successorLabel, !product && styles.lastChild]}>
        <Text variant="caption" weight="semibold" tone="accent">
          {t.product.successor} {!product && articleNumber}
        </Text>
      </View>
      {product && (
        <SuccessorRow
          product={product}
          addQty={hasSameUnit ? skippedItem.qty : product.packSize}
          onPress={onPress}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  successorLabel: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  lastChild: { paddingBottom: spacing.md },
});
