import { type Href } from 'expo-router';

import type { OrderSubmission } from '@/lib/cart/order-submission';
import type { Dictionary } from '@/lib/i18n/dictionaries';

type Outcome = { title: string; message: string; confirmLabel: string; cancelLabel: string; href: Href };

export function describeOutcome(
  submission: OrderSubmission,
  { checkout, common }: Dictionary,
): Outcome | null {
  switch (submission.status) {
    case 'placed':
    case 'placedEarlier':
      return {
        title: checkout[submission.status].title,
        message: checkout[submission.status].message(submission.orderNumber),
        confirmLabel: checkout.viewOrder,
        cancelLabel: common.close,
        href: { pathname: '/orders/[id]', params: { id: submission.orderId } },
      };
    case 'notReceived':
      return {
        ...checkout.notReceived,
        confirmLabel: checkout.reviewAndResend,
        cancelLabel: checkout.later,
        href: '/cart/checkout',
      };
    default:
      return null;
  }
}
