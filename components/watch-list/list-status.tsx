import type { ReactNode } from 'react';

import { Icon, Row, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

type ListStatusProps = { itemCount: number; isWaitingToSync: boolean };

/** The hint shares a line with the count, so that no row moves under the user's finger when it appears. */
export function ListStatus({ itemCount, isWaitingToSync }: ListStatusProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row wrap gap="sm">
      <Text variant="caption" tone="secondary">
        {t.common.itemCount(itemCount)}
      </Text>
      {isWaitingToSync && (
        <Row gap="xs">
          <Icon name="cloud-upload-outline" size="xs" tone="secondary" />
          <Text variant="caption" tone="secondary">
            {t.watchList.waitingToSync}
          </Text>
        </Row>
      )}
    </Row>
  );
}
