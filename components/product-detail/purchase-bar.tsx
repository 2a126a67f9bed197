import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Column, Notice, Row, Stepper, useLayout } from '@/design-system';
import { calculateLineTotalCents } from '@/domain/money';
import type { Schemas } from '@/lib/api/api-types';
import { useSelectedBranch } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable, toPricedQuantity, type OrderableProduct } from '@/lib/product/orderable-product';
import { useQuantityInput } from '@/lib/product/use-quantity-input';

import { useAddToCart } from '../add-to-cart/use-add-to-cart';
import { useCallBranch } from '../branch/use-call-branch';

type QuantityProps = { qty: number; onQtyChange: (qty: number) => void };

export function PurchaseBar({
  product,
  ...quantityProps
}: QuantityProps & { product: Schemas['Product'] }): ReactNode {
  return isOrderable(product) ? <AddToCartBar product={product} {...quantityProps} /> : <PriceRequestBar />;
}

function AddToCartBar({
  product,
  qty,
  onQtyChange,
}: QuantityProps & { product: OrderableProduct }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { isCompact, isLargeText } = useLayout();
  const addToCart = useAddToCart();
  const { stepperProps, note } = useQuantityInput({ product, qty, onChange: onQtyChange });
  const total = formatMoney(calculateLineTotalCents(toPricedQuantity(product, qty)));
  const label = t.productDetail.addToCart(total);
  const isButtonNarrow = isCompact && !isLargeText;
  const Container = isLargeText ? Column : Row;

  function addQuantity(): void {
    Keyboard.dismiss();
    addToCart([{ product, qty }]);
  }

  return (
    <>
      {note && <Notice variant="plain" message={note} />}
      <Container gap="sm">
        <Stepper {...stepperProps} size="large" />
        <Button
          label={isButtonNarrow ? total : label}
          aria-label={label}
          icon={isButtonNarrow ? 'cart' : undefined}
          flex={isLargeText ? undefined : 1}
          onPress={addQuantity}
        />
      </Container>
    </>
  );
}

function PriceRequestBar(): ReactNode {
  const { t } = useI18n();
  const branch = useSelectedBranch();
  const callBranch = useCallBranch();
  const phone = branch?.phone;

  return (
    <>
      <Notice variant="plain" message={t.productDetail.askForPrice(branch?.name ?? t.product.yourBranch)} />
      {phone && (
        <Button label={t.productDetail.callNumber(phone)} icon="call" onPress={() => callBranch(phone)} />
      )}
    </>
  );
}
