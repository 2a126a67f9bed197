import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Icon, Row, Text, useLayout } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ProductImage } from '../product/product-image';

const MAX_IMAGE_COUNT = 3;

export function CartOverview(): ReactNode {
  const { t } = useI18n();
  const { isCompact, isLargeText } = useLayout();
  const router = useRouter();
  const lines = useCart((cart) => cart.lines);
  const itemCount = t.common.itemCount(lines.length);

  return (
    <Card
      padding="md"
      aria-label={`${itemCount}, ${t.product.viewCart}`}
      onPress={() => router.dismissTo('/cart')}
    >
      <Row gap="xs">
        {!isLargeText &&
          lines
            .slice(0, isCompact ? MAX_IMAGE_COUNT - 1 : MAX_IMAGE_COUNT)
            .map((line) => <ProductImage key={line.id} imageUrl={line.imageUrl} size="small" />)}
        <Row flex={1} justify={isLargeText ? 'between' : 'end'} gap="sm" paddingHorizontal="xs">
          <Text weight="medium">{itemCount}</Text>
          <Icon name="chevron-forward" tone="secondary" />
        </Row>
      </Row>
    </Card>
  );
}
