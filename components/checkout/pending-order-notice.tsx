import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

/** Takes the place of the order button while the outcome of a submission is unknown. */
export function PendingOrderNotice(): ReactNode {
  const { checkout } = useUserServices();
  const { t } = useI18n();
  const reconciliation = useMutation({ mutationFn: checkout.reconcileOrder });

  return (
    <>
      <Notice
        tone="warning"
        icon="time"
        title={t.checkout.unknownTitle}
        message={t.checkout.unknownMessage}
      />
      <Button
        label={t.checkout.checkNow}
        variant="tonal"
        isBusy={reconciliation.isPending}
        onPress={() => reconciliation.mutate()}
      />
    </>
  );
}
