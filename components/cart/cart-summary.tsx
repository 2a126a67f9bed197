import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/design-system';
import { listLinesWithError } from '@/lib/cart/cart-lines';
import { isOrderPending } from '@/lib/cart/order-submission';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

import { PendingOrderNotice } from '../checkout/pending-order-notice';
import { CartTotal } from './cart-total';

/** The total and the main action: the footer on a phone, and part of the side pane on a tablet. */
export function CartSummary(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const status = useCart((cart) => cart.submission.status);
  const errorCount = useCart((cart) => listLinesWithError(cart.lines).length);

  if (isOrderPending(status)) return <PendingOrderNotice />;
  return (
    <>
      {status === 'sending' && <Notice variant="plain" message={t.checkout.sending} />}
      {errorCount > 0 && (
        <Notice tone="error" variant="plain" message={t.cart.linesNeedAttention(errorCount)} />
      )}
      <CartTotal />
      <Button
        label={t.cart.continueToCheckout}
        isBusy={status === 'sending'}
        isDisabled={errorCount > 0}
        onPress={() => router.navigate('/cart/checkout')}
      />
    </>
  );
}
