import type { ReactNode } from 'react';

import { Column, IconTile, ListGroup, Text, ValueRow } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';

export function OrderReceipt({ order }: { order: Schemas['Order'] }): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { address, branch, reference, requestedDate } = order;

  return (
    <Column flex={1} justify="center" gap="xl" paddingVertical="lg">
      <Column align="center" gap="lg">
        <IconTile icon="checkmark-circle" tone="success" size="large" />
        <Column gap="xs">
          <Text role="heading" variant="display" align="center">
            {t.checkout.placed.title}
          </Text>
          <Text tone="secondary" align="center">
            {t.checkout.thanks}
          </Text>
        </Column>
      </Column>
      <ListGroup>
        <Column accessible align="center" padding="lg">
          <Text variant="caption" tone="secondary">
            {t.checkout.orderNumber}
          </Text>
          <Text variant="title" weight="bold" selectable>
            {order.number}
          </Text>
        </Column>
        {branch && <ValueRow label={t.checkout.pickupBranch} value={branch.name} />}
        {address && <ValueRow label={t.checkout.deliveryAddress} value={address.name} />}
        {reference !== '' && <ValueRow label={t.checkout.reference} value={reference} />}
        {requestedDate !== null && (
          <ValueRow label={t.checkout.requestedDate} value={formatDate(requestedDate)} />
        )}
        <ValueRow isEmphasized label={t.common.netTotal} value={formatMoney(order.totalCents)} />
      </ListGroup>
    </Column>
  );
}
