import type { ReactNode } from 'react';

import { calculateMetalSurchargeTotalCents } from '@/domain/metal-surcharge';
import { calculateTotalCents } from '@/domain/money';
import { listOrderableLines } from '@/lib/cart/cart-lines';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

import { NetTotal } from '../product/net-total';

type CartTotalProps = {
  /** The user agrees to this amount with the next tap, so "Hide prices" does not mask it. */
  isFinal?: boolean;
};

/** Leaves out lines with an error, as the server's preview does. */
export function CartTotal({ isFinal }: CartTotalProps): ReactNode {
  const { t, formatMoney, formatUnmaskedMoney } = useI18n();
  const lines = listOrderableLines(useCart((cart) => cart.lines));
  const totalCents = calculateTotalCents(lines);
  const surchargeCents = calculateMetalSurchargeTotalCents(lines);

  if (lines.length === 0) return null;
  return (
    <NetTotal
      testID="cart-total"
      formattedAmount={isFinal ? formatUnmaskedMoney(totalCents) : formatMoney(totalCents)}
      note={surchargeCents > 0 ? t.cart.includesMetalSurcharge(formatMoney(surchargeCents)) : undefined}
    />
  );
}
