import { useIsFocused, usePathname, useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/design-system';
import type { OrderSubmission } from '@/lib/cart/order-submission';
import { useCart } from '@/lib/cart/use-cart';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

/** On these routes, the confirmation screen reports a placed order. */
const CHECKOUT_PATHNAMES = new Set(['/cart/checkout', '/cart/confirmation']);

type Outcome = { title: string; message: string; confirmLabel: string; cancelLabel: string; href: Href };

function describeOutcome(submission: OrderSubmission, { checkout, common }: Dictionary): Outcome | null {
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

/** Tells the user on any tab how a submission ended. The outcome stays stored until they answer. */
export function OrderOutcomeDialog(): ReactNode {
  const { checkout } = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const pathname = usePathname();
  // iOS cannot present a dialog from below a modal route such as the scanner.
  const areTabsFocused = useIsFocused();
  const submission = useCart((cart) => cart.submission);

  const outcome = describeOutcome(submission, t);
  const isReportedByScreen = submission.status === 'placed' && CHECKOUT_PATHNAMES.has(pathname);
  if (!outcome || !areTabsFocused || isReportedByScreen) return null;

  const { href, ...texts } = outcome;
  return (
    <ConfirmDialog
      isOpen
      {...texts}
      onConfirm={() => {
        checkout.acknowledgeOutcome();
        router.navigate(href, { withAnchor: true });
      }}
      onCancel={checkout.acknowledgeOutcome}
    />
  );
}
