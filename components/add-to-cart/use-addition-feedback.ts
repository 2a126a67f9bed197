import { useRouter } from 'expo-router';

import { useToast } from '@/design-system';
import type { AddOutcome } from '@/lib/cart/cart-actions';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

export type AdditionOptions = {
  /** True if the prices come from a past order. */
  hasUncheckedPrices?: boolean;
};

/** Returns a function that reports an addition with a toast and a haptic. `subject` names what was added. */
export function useAdditionFeedback(): (
  outcome: AddOutcome,
  subject: string,
  options?: AdditionOptions,
) => void {
  const { analytics, device } = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const router = useRouter();

  return (outcome, subject, { hasUncheckedPrices } = {}) => {
    let addition = t.product.addedToCart(subject);
    if (outcome === 'roundedUp') addition = t.product.roundedUpToPacks(addition);
    if (hasUncheckedPrices) addition = t.product.withUncheckedPrices(addition);

    const toasts = {
      added: { tone: 'success', message: addition },
      roundedUp: { tone: 'success', message: addition },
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
