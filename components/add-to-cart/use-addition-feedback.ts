import { useRouter } from 'expo-router';

import { useToast } from '@/design-system';
import type { AddOutcome } from '@/lib/cart/cart-actions';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

/** Returns a function that reports an addition with a toast and a haptic. `subject` names what was added. */
export function useAdditionFeedback(): (outcome: AddOutcome, subject: string) => void {
  const { analytics, device } = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const router = useRouter();

  return (outcome, subject) => {
    const toasts = {
      added: { tone: 'success', message: t.product.addedToCart(subject) },
      roundedUp: { tone: 'success', message: t.product.roundedUpToPacks(t.product.addedToCart(subject)) },
      capped: { tone: 'warning', message: t.product.cartQuantityCapped },
      cartFull: { tone: 'error', message: t.product.cartFull },
    } as const;

    showToast({
      ...toasts[outcome],
      action: { label: t.product.viewCart, onPress: () => router.navigate('/cart') },
    });
    device.playHaptic(outcome === 'cartFull' ? 'error' : 'success');
    analytics.trackEvent('cartItemsAdded', { outcome });
  };
}
