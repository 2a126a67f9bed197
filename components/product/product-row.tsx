import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Column, IconButton, Row, sizes, spacing, Text, Touchable, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable } from '@/lib/product/orderable-product';
import type { ProductPreview } from '@/lib/product/product-preview';

import { useAddToCart } from '../add-to-cart/use-add-to-cart';
import { formatPrice, Price } from './price';
import { ProductImage } from './product-image';
import { ProductName } from './product-name';
import { useStockSummary } from './use-stock-summary';

type ProductRowProps = {
  product: ProductPreview;
  onPress: (product: ProductPreview) => void;
  /** The quantity that the plus button adds. Defaults to one pack; null hides the button. */
  addQty?: number | null;
  /** Branch stock below this quantity is shown as a warning. */
  requiredQty?: number;
  /** An extra line below the article number, with its text for screen readers. */
  detail?: { content: ReactNode; spokenText: string };
};

export const ProductRow = memo(function ProductRow({
  product,
  onPress,
  addQty = product.packSize,
  requiredQty,
  detail,
}: ProductRowProps): ReactNode {
  const i18n = useI18n();
  const { isCompact, isLargeText } = useLayout();
  const addToCart = useAddToCart();
  const stockSummary = useStockSummary(product, requiredQty);
  const { name, manufacturer, articleNumber } = product;
  const spokenParts = [
    name,
    manufacturer,
    formatPrice(product, i18n),
    stockSummary.label,
    detail?.spokenText,
    articleNumber,
  ];

  return (
    <View testID="product-row" style={styles.row}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        feedback="highlight"
        onPress={() => onPress(product)}
      >
        <Row align="start" gap="md" padding="md">
          {!isLargeText && (
            <ProductImage imageUrl={product.imageUrls[0]} size={isCompact ? 'small' : 'large'} />
          )}
          <Column flex={1} gap="xxs">
            <ProductName name={name} />
            <Text variant="caption" tone="secondary">
              {manufacturer && `${manufacturer} · `}
              <Text isMonospace>{articleNumber}</Text>
            </Text>
            {detail?.content}
            <View style={[styles.priceAndStock, addQty !== null && styles.besideButton]}>
              <Price product={product} />
              <Badge {...stockSummary} />
            </View>
          </Column>
        </Row>
      </Touchable>
      {addQty !== null && isOrderable(product) && (
        <View style={styles.button}>
          <IconButton
            icon="add"
            label={i18n.t.product.addNamedToCart(name)}
            variant="tonal"
            shape="square"
            onPress={() => addToCart([{ product, qty: addQty }])}
          />
        </View>
      )}
    </View>
  );
});

// The button overlays the row as a sibling, because screen readers cannot reach a nested button.
const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  priceAndStock: { gap: spacing.xxs },
  besideButton: { paddingRight: sizes.touchTarget + spacing.xs },
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
