import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { OrderReceipt } from '@/components/checkout/order-receipt';
import { useReturnToCart } from '@/components/checkout/use-return-to-cart';
import { ListSkeleton } from '@/components/list/list-skeleton';
import { QueryContent } from '@/components/state/query-content';
import { Button, Row, Screen } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOrder } from '@/lib/order/use-orders';
import { useUserServices } from '@/lib/services/services-context';

export default function ConfirmationScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { checkout, device } = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const orderQuery = useOrder(orderId);
  const { lines, submission } = useCart((cart) => cart);

  // Once the user fills the cart again, its tab has to open on the cart.
  const [initialLineCount] = useState(lines.length);
  useReturnToCart(lines.length > initialLineCount);

  const isUnacknowledged = submission.status === 'placed' && submission.orderId === orderId;
  useEffect(() => {
    if (!isUnacknowledged) return;
    device.playHaptic('success');
    checkout.acknowledgeOutcome();
  }, [checkout, device, isUnacknowledged]);

  const footer = (
    <Row wrap gap="sm">
      <Button label={t.common.done} flex={2} variant="tonal" onPress={() => router.dismissTo('/cart')} />
      <Button
        flex={3}
        label={t.checkout.viewOrder}
        onPress={() => router.replace({ pathname: '/orders/[id]', params: { id: orderId } })}
      />
    </Row>
  );

  return (
    <Screen isScrollable edges={['top']} width="form" footer={footer}>
      <Stack.Screen options={{ headerShown: false }} />
      <QueryContent query={orderQuery} skeleton={<ListSkeleton rowCount={4} lineCount={2} />}>
        {(order) => <OrderReceipt order={order} />}
      </QueryContent>
    </Screen>
  );
}
