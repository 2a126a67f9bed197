import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, Row, Text, Touchable, useLayout } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getProductHref } from '@/lib/product/product-preview';

import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';

/** A line of an order or a quote. It opens the product. */
export function LineRow({ line }: { line: Schemas['OrderLine'] | Schemas['QuoteLine'] }): ReactNode {
  const { formatMoney, formatPriceUnit, formatQuantity } = useI18n();
  const { isCompact } = useLayout();
  const router = useRouter();
  const { articleNumber, unit } = line;

  return (
    <Touchable feedback="highlight" onPress={() => router.push(getProductHref(articleNumber))}>
      <Row gap="md" paddingHorizontal="lg" paddingVertical="md">
        {!isCompact && <ProductImage imageUrl={line.imageUrl} size="small" />}
        <Column flex={1} gap="xxs">
          <ProductName name={line.name} weight="medium" />
          <Row justify="between" gap="xs" wrap>
            <Text variant="caption" tone="secondary">
              {formatQuantity(line.qty, unit)} × {formatMoney(line.unitPriceCents)}
              {line.priceUnit > 1 && ` ${formatPriceUnit(line.priceUnit, unit)}`}
            </Text>
            <Text weight="semibold" flex={0}>
              {formatMoney(line.totalCents)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
