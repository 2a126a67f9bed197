import { useCart } from '@/lib/cart/use-cart';

/** True until the outcome of a sent order is known, because its confirmation subtracts the ordered lines. */
export function useIsCartLocked(): boolean {
  return useCart(({ submission }) => submission.status === 'sending' || submission.status === 'unknown');
}
