import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/design-system';
import { calculateMetalSurchargeTotalCents } from '@/domain/metal-surcharge';
import { calculateCartTotalCents, listOrderableLines } from '@/lib/cart/cart-lines';
import { useCart } from '@/lib/cart/use-cart';
import { useI18n } from '@/lib/i18n/i18n-context';

type CartTotalProps = {
  /** The user agrees to this amount with the next tap, so "Hide prices" does not mask it. */
  isFinal?: boolean;
};

export function CartTotal({ isFinal }: CartTotalProps): ReactNode {
  const { t, formatMoney, formatUnmaskedMoney } = useI18n();
  const lines = useCart((cart) => cart.lines);
  const totalCents = calculateCartTotalCents(lines);
  const surchargeCents = calculateMetalSurchargeTotalCents(listOrderableLines(lines));

  return (
    <Row accessible testID="cart-total" aria-live="polite" wrap justify="between">
      <Column>
        <Text>
          {t.common.netTotal}{' '}
          <Text variant="caption" tone="secondary">
            {t.cart.excludingVat}
          </Text>
        </Text>
        {surchargeCents > 0 && (
          <Text variant="caption" tone="secondary">
            {t.cart.includesMetalSurcharge(formatMoney(surchargeCents))}
          </Text>
        )}
      </Column>
      <Text variant="title" weight="bold" flex={0}>
        {isFinal ? formatUnmaskedMoney(totalCents) : formatMoney(totalCents)}
      </Text>
    </Row>
  );
}
