import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { getProductLineId } from '@/lib/cart/cart-actions';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Overlays the gallery, so that adding the product to the cart moves no content. */
export function ProductBadges({ product }: { product: Schemas['Product'] }): ReactNode {
  const { t, formatQuantity } = useI18n();
  const lineId = getProductLineId(product.articleNumber);
  const cartQty = useCart((cart) => cart.lines.find((line) => line.id === lineId)?.qty);

  return (
    <View style={styles.badges}>
      {product.isNew && <Badge tone="accent" icon="sparkles" label={t.productDetail.isNew} />}
      {cartQty !== undefined && (
        <Badge
          tone="accent"
          icon="cart"
          label={t.productDetail.inCart(formatQuantity(cartQty, product.unit))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    inset: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});
