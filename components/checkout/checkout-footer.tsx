import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Notice } from '@/design-system';
import { getErrorBody } from '@/lib/api/api-error';
import { listLinesWithError, listRepricedLines } from '@/lib/cart/cart-lines';
import { isOrderPending } from '@/lib/cart/order-submission';
import { useCart } from '@/lib/cart/use-cart';
import { useOrderDetails } from '@/lib/checkout/use-order-details';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { useCallBranchAction } from '../branch/use-call-branch-action';
import { CartTotal } from '../cart/cart-total';
import { describeRefusal } from './describe-refusal';
import { PendingOrderNotice } from './pending-order-notice';
import { PriceChangesSheet } from './price-changes-sheet';

type CheckoutFooterProps = {
  /** Updates the cart's prices and errors, which then explain a refusal. */
  refetchPreview: () => Promise<unknown>;
};

export function CheckoutFooter({ refetchPreview }: CheckoutFooterProps): ReactNode {
  const { checkout, device } = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const isOffline = useIsOffline();
  const callAction = useCallBranchAction();
  const details = useOrderDetails();
  const { lines, submission } = useCart((cart) => cart);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  const errorCount = listLinesWithError(lines).length;
  const repricedLines = listRepricedLines(lines);

  async function submitOrder(): Promise<void> {
    if (!details) return;
    Keyboard.dismiss();
    setRefusalMessage(null);
    try {
      await checkout.submitOrder(details);
    } catch (error) {
      device.playHaptic('error');
      setRefusalMessage(describeRefusal(error, t));
      await refetchPreview();
      setIsPriceSheetOpen(getErrorBody(error)?.code === 'PRICE_CHANGED');
    }
  }

  function renderNotice(): ReactNode {
    if (isOffline) return <Notice tone="warning" icon="cloud-offline" message={t.checkout.offline} />;
    if (refusalMessage) {
      return (
        <Notice tone="error" title={t.checkout.refusedTitle} message={refusalMessage} action={callAction} />
      );
    }
    if (errorCount > 0) return <Notice tone="error" message={t.cart.linesNeedAttention(errorCount)} />;
    if (repricedLines.length === 0) return null;
    const action = { label: t.checkout.showPriceChanges, onPress: () => setIsPriceSheetOpen(true) };
    return (
      <Notice icon="pricetag" message={t.checkout.pricesChanged(repricedLines.length)} action={action} />
    );
  }

  if (isOrderPending(submission.status)) return <PendingOrderNotice />;
  return (
    <>
      {renderNotice()}
      <CartTotal isFinal />
      {errorCount > 0 ? (
        <Button label={t.checkout.reviewCart} onPress={() => router.dismissTo('/cart')} />
      ) : (
        <Button
          label={t.checkout.submit}
          isBusy={submission.status === 'sending'}
          isDisabled={isOffline || !details}
          onPress={() => void submitOrder()}
        />
      )}
      <PriceChangesSheet
        isOpen={isPriceSheetOpen && repricedLines.length > 0}
        lines={repricedLines}
        onClose={() => setIsPriceSheetOpen(false)}
      />
    </>
  );
}
