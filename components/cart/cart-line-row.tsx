import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Notice, Row, spacing, Stepper, SwipeToRemove, Text, useLayout } from '@/design-system';
import { calculateLineTotalCents } from '@/domain/money';
import { setCartLineQuantity } from '@/lib/cart/cart-actions';
import { getLineError } from '@/lib/cart/cart-lines';
import type { CartLine } from '@/lib/cart/cart-store';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticles } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useQuantityInput } from '@/lib/product/use-quantity-input';
import { useUserServices } from '@/lib/services/services-context';

import { RemoveButton } from '../list/remove-button';
import { PRODUCT_IMAGE_SIZES } from '../product/product-image';
import { formatLinePrice } from './format-line-price';
import { LineErrorNotice } from './line-error-notice';
import { LineHeading } from './line-heading';
import { useIsCartLocked } from './use-is-cart-locked';
import { useLineStock } from './use-line-stock';
import { useRemoveLine } from './use-remove-line';

type CartLineRowProps = {
  lineId: string;
  articles: CartArticles | undefined;
  /** True while a preview request is in flight. */
  isFetching: boolean;
  onRepriceQuote: (lineId: string) => void;
};

/** Selects its own line from the store, so that a quantity change renders no other row. */
export function CartLineRow({ lineId, ...contentProps }: CartLineRowProps): ReactNode {
  const line = useCart((cart) => cart.lines.find(({ id }) => id === lineId));
  return line && <LineContent key={lineId} line={line} {...contentProps} />;
}

type LineContentProps = Omit<CartLineRowProps, 'lineId'> & { line: CartLine };

function LineContent({ line, articles, isFetching, onRepriceQuote }: LineContentProps): ReactNode {
  const { cartStore } = useUserServices();
  const i18n = useI18n();
  const { t, formatMoney } = i18n;
  const { isCompact } = useLayout();
  const isLocked = useIsCartLocked();
  const article = articles?.get(line.articleNumber);
  const stock = useLineStock(line, article);
  const removeAction = useRemoveLine(line);
  const { stepperProps, note } = useQuantityInput({
    product: line,
    qty: line.qty,
    onChange: (qty) => setCartLineQuantity(cartStore, line.id, qty),
  });
  const error = getLineError(line);
  // A line with an error is sorted first, so the keystroke that corrected it would move the field away.
  const isQuantityLocked = isLocked || line.quote !== undefined || error === 'invalidQuantity';
  const previousPrice = line.previousPrice && formatLinePrice(line.previousPrice, line.unit, i18n);

  return (
    <SwipeToRemove label={t.cart.remove} isDisabled={isLocked} onRemove={removeAction.onPress}>
      <Column testID="cart-line" gap="sm" padding="md">
        <Row align="start">
          <LineHeading
            line={line}
            article={article}
            stockBadge={error ? null : stock.badge}
            isStockLoading={isFetching && !article}
          />
          <View style={styles.removeButton}>
            <RemoveButton isDisabled={isLocked} {...removeAction} />
          </View>
        </Row>
        <View style={!isCompact && styles.indented}>
          <Row wrap gap="sm" justify="between">
            <Stepper {...stepperProps} isLocked={isQuantityLocked} />
            {!error && (
              <Text variant="heading" flex={0}>
                {formatMoney(calculateLineTotalCents(line))}
              </Text>
            )}
          </Row>
        </View>
        {note && <Notice variant="plain" message={note} />}
        {error ? (
          <LineErrorNotice line={line} error={error} article={article} onRepriceQuote={onRepriceQuote} />
        ) : (
          <>
            {previousPrice && <Notice icon="pricetag" message={t.cart.priceChanged(previousPrice)} />}
            {stock.warning && <Notice tone="warning" message={stock.warning} />}
          </>
        )}
      </Column>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the padding of the row.
  removeButton: { marginTop: -spacing.md, marginRight: -spacing.md },
  indented: { paddingLeft: PRODUCT_IMAGE_SIZES.medium + spacing.md },
});
