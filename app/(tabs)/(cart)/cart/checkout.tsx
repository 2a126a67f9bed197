import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CheckoutFooter } from '@/components/checkout/checkout-footer';
import { DestinationFields } from '@/components/checkout/destination-fields';
import { NoteField } from '@/components/checkout/note-field';
import { ReferenceField } from '@/components/checkout/reference-field';
import { RequestedDateField } from '@/components/checkout/requested-date-field';
import { ShortageNotice } from '@/components/checkout/shortage-notice';
import { useReturnToCart } from '@/components/checkout/use-return-to-cart';
import { Screen } from '@/design-system';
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

  return (
    <Screen isScrollable width="form" footer={<CheckoutFooter refetchPreview={refetch} />}>
      <Stack.Screen options={{ title: t.checkout.title }} />
      <DestinationFields />
      <ShortageNotice articles={articles} />
      <ReferenceField />
      <RequestedDateField />
      <NoteField />
    </Screen>
  );
}
