import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable } from '@/lib/product/orderable-product';

import { ProductName } from '../product/product-name';
import { MetalSurcharge } from './metal-surcharge';

type ProductSummaryProps = { product: Schemas['Product']; quotation?: Schemas['MetalQuotation'] | null };

export function ProductSummary({ product, quotation }: ProductSummaryProps): ReactNode {
  const { t } = useI18n();
  const { articleNumber, manufacturer, manufacturerPartNo } = product;

  return (
    <Column gap="xs">
      <Text variant="caption" tone="secondary" selectable>
        {manufacturer && `${manufacturer} · `}
        <Text isMonospace>{articleNumber}</Text>
        {manufacturerPartNo && ` · ${t.productDetail.partNumberShort} `}
        <Text isMonospace>{manufacturerPartNo}</Text>
      </Text>
      <ProductName name={product.name} role="heading" variant="title" numberOfLines={0} selectable />
      {!product.isDiscontinued && <NetPrice product={product} />}
      {isOrderable(product) && product.metalSurchargeCents > 0 && (
        <MetalSurcharge product={product} quotation={quotation} />
      )}
    </Column>
  );
}

function NetPrice({ product }: { product: Schemas['Product'] }): ReactNode {
  const { t, formatMoney, formatPriceUnit, formatQuantity } = useI18n();
  const { netPriceCents, packSize, priceUnit, unit } = product;

  if (netPriceCents === null)
    return (
      <Text variant="title" tone="secondary">
        {t.product.priceOnRequest}
      </Text>
    );
  return (
    <Row accessible align="baseline" gap="xs" wrap>
      <Text variant="display" flex={0}>
        {formatMoney(netPriceCents)}
      </Text>
      <Text variant="caption" tone="secondary">
        {t.productDetail.net} {formatPriceUnit(priceUnit, unit)}
        {packSize > 1 && ` · ${t.productDetail.packOf(formatQuantity(packSize, unit))}`}
      </Text>
    </Row>
  );
}
