import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { describeOutcome } from './describe-outcome';

/** Takes the place of the order button until the outcome of a submission is known and acknowledged. */
export function PendingOrderNotice(): ReactNode {
  const { checkout } = useUserServices();
  const { t } = useI18n();
  const reconciliation = useMutation({ mutationFn: checkout.reconcileOrder });
  const submission = useCart((cart) => cart.submission);
  const outcome = describeOutcome(submission, t);

  if (outcome) {
    const { title, message, href } = outcome;
    const confirmOutcome = (): void => {
      checkout.acknowledgeOutcome();
      router.navigate(href);
    };
    return (
      <>
        <Notice tone="warning" title={title} message={message} />
        <Button label={outcome.confirmLabel} onPress={confirmOutcome} />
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
