import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/design-system';
import { formatAddress } from '@/lib/address/format-address';
import type { Schemas } from '@/lib/api/api-types';
import { formatBranchDetails } from '@/lib/branch/format-branch-details';
import { useI18n } from '@/lib/i18n/i18n-context';

import { CallBranchButton } from '../branch/call-branch-button';

export function OrderInformation({ order }: { order: Schemas['Order'] }): ReactNode {
  const { t, formatDateWithWeekday } = useI18n();
  const { address, branch, note, requestedDate } = order;

  return (
    <ListGroup>
      {branch && (
        <ListRow
          icon="storefront-outline"
          title={t.order.pickupAt(branch.name)}
          subtitle={formatBranchDetails(branch)}
          trailing={<CallBranchButton branch={branch} />}
        />
      )}
      {address && (
        <ListRow
          icon="cube-outline"
          title={t.order.deliveryTo(address.name)}
          subtitle={formatAddress(address)}
        />
      )}
      {requestedDate && (
        <ListRow
          icon="calendar-outline"
          title={t.order.requestedDate}
          subtitle={formatDateWithWeekday(requestedDate)}
        />
      )}
      {note !== '' && <ListRow icon="chatbox-outline" title={t.order.note} subtitle={note} />}
      <ListRow icon="person-outline" title={t.order.orderedBy} value={order.username} />
    </ListGroup>
  );
}
