import type { ReactNode } from 'react';

import { Badge, type IconName, type StatusTone } from '@/design-system';
import type { OrderStatus } from '@/domain/order-status';
import { useI18n } from '@/lib/i18n/i18n-context';

export const ORDER_STATUS_STYLES: Record<OrderStatus, { tone: StatusTone; icon: IconName }> = {
  submitted: { tone: 'accent', icon: 'paper-plane' },
  confirmed: { tone: 'accent', icon: 'checkmark-circle' },
  partlyShipped: { tone: 'warning', icon: 'contrast' },
  shipped: { tone: 'neutral', icon: 'cube' },
  readyForPickup: { tone: 'success', icon: 'bag-check' },
  collected: { tone: 'neutral', icon: 'checkmark-done' },
  cancelled: { tone: 'error', icon: 'close-circle' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useI18n();
  return <Badge label={t.order.statuses[status]} {...ORDER_STATUS_STYLES[status]} />;
}
