import type { ReactNode } from 'react';

import { Text } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOpenProduct } from '@/lib/product/product-preview';

import { ProductRow } from '../product/product-row';

/** A product row whose plus button adds the quantity of the last order. */
export function BuyAgainRow({ item }: { item: Schemas['BuyAgainItem'] }): ReactNode {
  const { t, formatQuantity } = useI18n();
  const openProduct = useOpenProduct();
  const spokenText = t.home.lastOrdered(formatQuantity(item.lastQty, item.product.unit));
  const content = (
    <Text variant="caption" tone="secondary">
      {spokenText}
    </Text>
  );

  return (
    <ProductRow
      product={item.product}
      addQty={item.lastQty}
      detail={{ content, spokenText }}
      onPress={openProduct}
    />
  );
}
