import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import type { OrderSubmission } from '@/lib/cart/order-submission';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { describeOutcome } from './describe-outcome';

export function isOrderPending(status: OrderSubmission['status']): boolean {
  return status === 'unknown' || status === 'notReceived' || status === 'placedEarlier';
}

/** Takes the place of the order button until the outcome of a submission is known and acknowledged. */
export function PendingOrderNotice(): ReactNode {
  const { checkout } = useUserServices();
  const { t } = useI18n();
  const reconciliation = useMutation({ mutationFn: checkout.reconcileOrder });
  const submission = useCart((cart) => cart.submission);
  const outcome = describeOutcome(submission, t);

  // iOS does not present OrderOutcomeDialog while another dialog is open.
  if (outcome) {
    return (
      <>
        <Notice tone="warning" message={`${outcome.title}. ${outcome.message}`} />
        <Button label={t.common.ok} variant="tonal" onPress={checkout.acknowledgeOutcome} />
      </>
    );
  }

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
