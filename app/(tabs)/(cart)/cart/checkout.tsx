import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CartOverview } from '@/components/checkout/cart-overview';
import { CheckoutFooter } from '@/components/checkout/checkout-footer';
import { DestinationFields } from '@/components/checkout/destination-fields';
import { NoteField } from '@/components/checkout/note-field';
import { OrderWarnings } from '@/components/checkout/order-warnings';
import { ReferenceField } from '@/components/checkout/reference-field';
import { RequestedDateField } from '@/components/checkout/requested-date-field';
import { useReturnToCart } from '@/components/checkout/use-return-to-cart';
import { Screen, spacing } from '@/design-system';
import { canSubmitOrder } from '@/lib/cart/order-submission';
import { useCart } from '@/lib/cart/use-cart';
import { useCartPreview } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function CheckoutScreen(): ReactNode {
  const { t } = useI18n();
  const { data: articles, refetch } = useCartPreview();
  const submission = useCart((cart) => cart.submission);
  const isCartEmpty = useCart((cart) => cart.lines.length === 0);
  useReturnToCart(isCartEmpty && submission.status !== 'placed');

  // The confirmation replaces this screen, so that Back cannot return to a submitted checkout.
  if (submission.status === 'placed') {
    return <Redirect href={{ pathname: '/cart/confirmation', params: { orderId: submission.orderId } }} />;
  }
  if (isCartEmpty) return null;

  // An edit could not change a request that has already been sent.
  const isLocked = !canSubmitOrder(submission);
  return (
    <Screen isScrollable width="form" footer={<CheckoutFooter refetchPreview={refetch} />}>
      <Stack.Screen options={{ title: t.checkout.title }} />
      <View aria-hidden={isLocked} style={[styles.form, isLocked && styles.locked]}>
        <CartOverview />
        <DestinationFields />
        <OrderWarnings articles={articles} />
        <ReferenceField />
        <RequestedDateField />
        <NoteField />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  locked: { opacity: 0.5, pointerEvents: 'none' },
});
