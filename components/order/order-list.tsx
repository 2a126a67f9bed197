import type { ReactNode } from 'react';

import { EmptyState } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { OrdersQuery } from '@/lib/order/use-orders';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { useCatalogAction } from '../catalog/use-catalog-action';
import { GroupedFlashList } from '../list/grouped-flash-list';
import type { DetailSelection } from '../list/use-detail-selection';
import { ListQueryContent } from '../state/list-query-content';
import { OrderStatusBadge } from './order-status-badge';
import { SummaryListSkeleton } from './summary-list-skeleton';
import { SummaryRow } from './summary-row';

type OrderListProps = {
  query: OrdersQuery;
  selection: DetailSelection;
  /** Set while a search narrows the list. */
  onClearSearch?: () => void;
};

export function OrderList({ query, selection, onClearSearch }: OrderListProps): ReactNode {
  const { t, formatDay } = useI18n();
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderOrder(order: Schemas['OrderSummary']): ReactNode {
    return (
      <SummaryRow
        title={order.reference || t.order.noReference}
        subtitle={`${formatDay(order.createdAt)} · ${order.number}`}
        totalCents={order.totalCents}
        badge={<OrderStatusBadge status={order.status} />}
        onPress={() => selection.openDetail(order.id)}
      />
    );
  }

  return (
    <ListQueryContent
      query={query}
      skeleton={<SummaryListSkeleton />}
      isEmpty={(orders) => orders.length === 0}
      emptyState={<NoOrders onClearSearch={onClearSearch} />}
    >
      {(orders) => (
        <GroupedFlashList
          testID="order-list"
          items={orders}
          getKey={(order) => order.id}
          renderRow={renderOrder}
          selectedKey={selection.selectedId}
          pullToRefresh={pullToRefresh}
          infiniteQuery={query}
        />
      )}
    </ListQueryContent>
  );
}

function NoOrders({ onClearSearch }: Pick<OrderListProps, 'onClearSearch'>): ReactNode {
  const { t } = useI18n();
  const catalogAction = useCatalogAction();

  if (onClearSearch) {
    const action = { label: t.order.showAll, onPress: onClearSearch };
    return (
      <EmptyState
        icon="search-outline"
        title={t.order.noMatchTitle}
        message={t.order.noMatchMessage}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-outline"
      title={t.order.emptyTitle}
      message={t.order.emptyMessage}
      action={catalogAction}
    />
  );
}
