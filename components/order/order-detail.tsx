import type { ReactNode } from 'react';

import { Column } from '@/design-system';
import { calculateMetalSurchargeTotalCents } from '@/domain/metal-surcharge';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOrder } from '@/lib/order/use-orders';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { ShareCsvButton } from '../export/share-csv-button';
import { DetailScreen } from '../list/detail-screen';
import { GroupedFlashList } from '../list/grouped-flash-list';
import { ListQueryContent } from '../state/list-query-content';
import { DetailHeading } from './detail-heading';
import { DetailSkeleton } from './detail-skeleton';
import { LineRow } from './line-row';
import { OrderInformation } from './order-information';
import { OrderStatusBadge } from './order-status-badge';
import { ReorderButton } from './reorder-button';
import { StatusTimeline } from './status-timeline';
import { Totals } from './totals';

export function OrderDetail({ id, isEmbedded }: { id: string; isEmbedded?: boolean }): ReactNode {
  const { t } = useI18n();
  const orderQuery = useOrder(id);
  const pullToRefresh = usePullToRefresh(orderQuery.refetch);
  const loadedOrder = orderQuery.data;
  const title = loadedOrder ? t.order.title(loadedOrder.number) : t.order.fallbackTitle;

  return (
    <DetailScreen
      title={title}
      actions={loadedOrder && <ShareCsvButton title={title} lines={loadedOrder.lines} />}
      query={orderQuery}
      isEmbedded={isEmbedded}
      footer={loadedOrder && <ReorderButton order={loadedOrder} />}
    >
      <ListQueryContent query={orderQuery} skeleton={<DetailSkeleton />}>
        {(order) => (
          <GroupedFlashList
            items={[...order.lines.entries()]}
            getKey={([index]) => String(index)}
            renderRow={([, line]) => <LineRow line={line} />}
            pullToRefresh={pullToRefresh}
            ListHeaderComponent={
              <DetailHeading
                label={t.order.reference}
                value={order.reference || t.order.noReference}
                badge={<OrderStatusBadge status={order.status} />}
              >
                <StatusTimeline order={order} />
              </DetailHeading>
            }
            ListFooterComponent={
              <Column gap="md" paddingVertical="md">
                <Totals
                  totalCents={order.totalCents}
                  surchargeCents={calculateMetalSurchargeTotalCents(order.lines)}
                />
                <OrderInformation order={order} />
              </Column>
            }
          />
        )}
      </ListQueryContent>
    </DetailScreen>
  );
}
