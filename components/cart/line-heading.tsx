import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, Column, Row, Skeleton, Text, Touchable, useLayout } from '@/design-system';
import type { CartLine } from '@/lib/cart/cart-store';
import type { CartArticle } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getProductHref, useOpenProduct } from '@/lib/product/product-preview';

import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';
import type { StockSummary } from '../product/use-stock-summary';
import { formatLinePrice } from './format-line-price';

const BADGE_SKELETON_SIZE = { width: 130, height: 22 };

type LineHeadingProps = {
  line: CartLine;
  article: CartArticle | undefined;
  stockBadge: StockSummary | null;
  isStockLoading: boolean;
};

/** Opens the line's quote, or else its product. */
export function LineHeading({ line, article, stockBadge, isStockLoading }: LineHeadingProps): ReactNode {
  const i18n = useI18n();
  const { isCompact } = useLayout();
  const router = useRouter();
  const openProduct = useOpenProduct();
  const { articleNumber, name, quote } = line;
  const price = formatLinePrice(line, line.unit, i18n);
  const quoteLabel = quote && i18n.t.cart.quoteNumber(quote.number);
  const badge = isStockLoading ? null : stockBadge;

  function openDetail(): void {
    if (quote) router.push({ pathname: '/quotes/[id]', params: { id: quote.id } });
    else if (article?.product) openProduct(article.product);
    else router.push(getProductHref(articleNumber));
  }

  return (
    <Touchable
      flex={1}
      aria-label={[name, price, quoteLabel, badge?.label].filter(Boolean).join(', ')}
      onPress={openDetail}
    >
      <Row align="start" gap="md">
        {!isCompact && <ProductImage imageUrl={line.imageUrl} size="medium" />}
        <Column flex={1} gap="xxs">
          <ProductName name={name} />
          <Text variant="caption" tone="secondary">
            <Text isStruckThrough={line.previewError !== undefined}>{price}</Text>
            {' · '}
            {quoteLabel ? (
              <Text weight="medium" tone="accent">
                {quoteLabel}
              </Text>
            ) : (
              <Text isMonospace>{articleNumber}</Text>
            )}
          </Text>
          {isStockLoading && <Skeleton {...BADGE_SKELETON_SIZE} />}
          {badge && <Badge {...badge} />}
        </Column>
      </Row>
    </Touchable>
  );
}
