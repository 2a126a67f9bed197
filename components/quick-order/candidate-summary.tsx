import type { ReactNode } from 'react';

import { Badge, Column, Icon, Row, Text, Touchable, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Candidate } from '@/lib/quick-order/review-row';

import { formatPrice } from '../product/price';
import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';
import { useStockSummary } from '../product/use-stock-summary';

type CandidateSummaryProps = {
  product: Candidate;
  /** Set while the product is an option that a tap confirms. */
  offeredQuantity?: string;
  onPress: () => void;
};

export function CandidateSummary({ product, offeredQuantity, onPress }: CandidateSummaryProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { isLargeText } = useLayout();
  const stockSummary = useStockSummary(product);
  const { name, manufacturer, unmatchedTerms } = product;
  const price = formatPrice(product, i18n);
  const missingTerms = unmatchedTerms.join(' ');
  const spokenParts = [
    offeredQuantity && t.quickOrder.choose(offeredQuantity),
    name,
    manufacturer,
    price,
    stockSummary.label,
    missingTerms && `${t.search.missingTerms} ${missingTerms}`,
  ];

  return (
    <Touchable aria-label={spokenParts.filter(Boolean).join(', ')} feedback="highlight" onPress={onPress}>
      <Row align="start" gap="md" padding="md">
        {!isLargeText && <ProductImage imageUrl={product.imageUrls[0]} size="medium" />}
        <Column flex={1} gap="xxs">
          <Row align="start" gap="sm">
            <ProductName name={name} flex={1} numberOfLines={0} />
            {offeredQuantity && <Icon name="ellipse-outline" tone="accent" />}
          </Row>
          <Text variant="caption" tone="secondary">
            {[manufacturer, price].filter(Boolean).join(' · ')}
          </Text>
          {missingTerms !== '' && (
            <Text variant="caption" tone="warning">
              {t.search.missingTerms} <Text isStruckThrough>{missingTerms}</Text>
            </Text>
          )}
          <Row wrap gap="xs" justify="between">
            <Badge {...stockSummary} />
            {offeredQuantity && <Text weight="semibold">{offeredQuantity}</Text>}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
