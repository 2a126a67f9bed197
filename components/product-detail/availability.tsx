import { useState, type ReactNode } from 'react';

import {
  Badge,
  Column,
  Icon,
  ListGroup,
  Notice,
  Row,
  Text,
  Touchable,
  useLayout,
  type IconName,
} from '@/design-system';
import { isConnectionError } from '@/lib/api/api-error';
import { useSelectedBranch, useSelectedBranchId } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import { useIsStockStale } from '@/lib/product/use-is-stock-stale';
import { selectNewestStock, type StockQuery } from '@/lib/product/use-stock';

import { summarizeBackorder } from '../product/use-stock-summary';
import { BranchStockSheet } from './branch-stock-sheet';
import { QuantityBadge } from './quantity-badge';

type AvailabilityProps = { product: ProductPreview; stockQuery: StockQuery };

/** Shows the stock that `product` brought from its list row until `stockQuery` has newer figures. */
export function Availability({ product, stockQuery }: AvailabilityProps): ReactNode {
  const { t } = useI18n();
  const branchId = useSelectedBranchId();
  const branchName = useSelectedBranch()?.name ?? t.product.yourBranch;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const stocks = selectNewestStock(stockQuery.data, product.stock);
  const branchQty = stocks.find((stock) => stock.branchId === branchId)?.branchQty;
  const deliveryQty = stocks[0]?.deliveryQty;
  const isBackordered = deliveryQty === undefined ? !product.isStockItem : deliveryQty === 0;
  const badgeProps = { unit: product.unit, isLoading: stockQuery.isFetching };
  const notice = <StockNotice fetchedAt={stocks[0]?.fetchedAt} stockQuery={stockQuery} />;

  return (
    <Column gap="sm">
      <ListGroup>
        <Touchable feedback="highlight" onPress={() => setIsSheetOpen(true)}>
          <AvailabilityRow
            icon="storefront-outline"
            title={t.productDetail.pickupAt(branchName)}
            subtitle={
              <Text weight="medium" tone="accent">
                {t.productDetail.otherBranches}
              </Text>
            }
            badge={<QuantityBadge qty={branchQty} {...badgeProps} />}
          />
        </Touchable>
        <Column accessible>
          <AvailabilityRow
            icon="cube-outline"
            title={t.productDetail.delivery}
            subtitle={!isBackordered && t.productDetail.centralWarehouse}
            badge={
              isBackordered ? (
                <Badge {...summarizeBackorder(product, t)} />
              ) : (
                <QuantityBadge qty={deliveryQty} {...badgeProps} />
              )
            }
          />
        </Column>
      </ListGroup>
      {notice}
      <BranchStockSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        unit={product.unit}
        stocks={stocks}
        notice={notice}
      />
    </Column>
  );
}

type AvailabilityRowProps = { icon: IconName; title: string; subtitle: ReactNode; badge: ReactNode };

function AvailabilityRow({ icon, title, subtitle, badge }: AvailabilityRowProps): ReactNode {
  const { isCompact } = useLayout();

  return (
    <Row gap="md" padding="md">
      {!isCompact && <Icon name={icon} size="lg" tone="secondary" />}
      <Row flex={1} justify="between" gap="xs" wrap>
        <Text>
          <Text weight="semibold">{title}</Text>
          {subtitle && (
            <Text variant="caption" tone="secondary">
              {'\n'}
              {subtitle}
            </Text>
          )}
        </Text>
        {badge}
      </Row>
    </Row>
  );
}

function StockNotice({ fetchedAt, stockQuery }: { fetchedAt?: string; stockQuery: StockQuery }): ReactNode {
  const { t, formatRecentTime } = useI18n();
  const isStale = useIsStockStale(fetchedAt);
  const sentences: string[] = [];
  if (fetchedAt && isStale) sentences.push(t.productDetail.stockAsOf(formatRecentTime(fetchedAt)));
  if (stockQuery.error) {
    sentences.push(
      isConnectionError(stockQuery.error)
        ? t.productDetail.stockNeedsConnection
        : t.productDetail.stockFailed,
    );
  }

  if (sentences.length === 0) return null;
  const action = { label: t.productDetail.refreshStock, onPress: () => void stockQuery.refetch() };
  return <Notice tone="warning" icon="time" message={sentences.join(' ')} action={action} />;
}
