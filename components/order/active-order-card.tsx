import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Column, Icon, IconTile, Row, Text, useLayout } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ORDER_STATUS_STYLES } from './order-status-badge';

export function ActiveOrderCard({ order }: { order: Schemas['OrderSummary'] }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const { isCompact } = useLayout();
  const name = order.reference || order.number;
  const details = isCompact ? [name] : [name, t.common.itemCount(order.lineCount), order.branchName];

  return (
    <Card
      flex={1}
      padding="md"
      onPress={() => router.push({ pathname: '/orders/[id]', params: { id: order.id } })}
    >
      <Row gap="md">
        <IconTile {...ORDER_STATUS_STYLES[order.status]} />
        <Column flex={1}>
          <Text weight="semibold">{t.order.statuses[order.status]}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
    </Card>
  );
}
