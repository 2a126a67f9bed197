import type { ReactNode } from 'react';

import { Badge, Skeleton } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { summarizeUnknownStock } from '../product/use-stock-summary';

type QuantityBadgeProps = {
  /** Undefined while the stock is unknown. */
  qty: number | undefined;
  unit: string;
  isLoading?: boolean;
};

export function QuantityBadge({ qty, unit, isLoading }: QuantityBadgeProps): ReactNode {
  const { t, formatQuantity } = useI18n();

  if (qty === undefined && isLoading) return <Skeleton width={80} height={22} />;
  if (qty === undefined) return <Badge {...summarizeUnknownStock(t)} />;
  if (qty === 0) return <Badge icon="remove-circle" label={t.productDetail.notInStock} />;
  return <Badge tone="success" icon="checkmark-circle" label={formatQuantity(qty, unit)} />;
}
