import { useToast, type Action } from '@/design-system';
import { removeCartLine, restoreCartLines } from '@/lib/cart/cart-actions';
import type { CartLine } from '@/lib/cart/cart-store';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

/** Returns the action that removes `line`, or its whole quote, and offers undo. */
export function useRemoveLine(line: CartLine): Action {
  const { cartStore, device } = useUserServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const name = line.quote ? t.cart.quoteNumber(line.quote.number) : line.name;

  function undoRemoval(removedLines: CartLine[], index: number): void {
    const outcome = restoreCartLines(cartStore, removedLines, index);
    if (outcome === 'cartFull') showToast({ tone: 'error', message: t.product.cartFull });
  }

  function removeLine(): void {
    const previousLines = cartStore.getState().lines;
    const removedLines = removeCartLine(cartStore, line.id);
    const index = previousLines.findIndex((previousLine) => previousLine === removedLines[0]);
    device.playHaptic('selection');
    showToast({
      message: t.cart.removed(name),
      action: { label: t.common.undo, onPress: () => undoRemoval(removedLines, index) },
    });
  }

  return { label: t.cart.removeNamed(name), onPress: removeLine };
}
