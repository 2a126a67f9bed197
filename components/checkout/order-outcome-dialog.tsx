import { useIsFocused, usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { describeOutcome } from './describe-outcome';

/** On these routes, the confirmation screen reports a placed order. */
const CHECKOUT_PATHNAMES = new Set(['/cart/checkout', '/cart/confirmation']);

/** On these routes, `PendingOrderNotice` reports the other outcomes unless the cart is empty. */
const FOOTER_PATHNAMES = new Set(['/cart', '/cart/checkout']);

/** Tells the user on any tab how a submission ended. The outcome stays stored until they answer. */
export function OrderOutcomeDialog(): ReactNode {
  const { checkout } = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const pathname = usePathname();
  // iOS cannot present a dialog from below a modal route such as the scanner.
  const areTabsFocused = useIsFocused();
  const submission = useCart((cart) => cart.submission);
  const hasLines = useCart((cart) => cart.lines.length > 0);

  const outcome = describeOutcome(submission, t);
  const isReportedByScreen =
    submission.status === 'placed'
      ? CHECKOUT_PATHNAMES.has(pathname)
      : hasLines && FOOTER_PATHNAMES.has(pathname);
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
