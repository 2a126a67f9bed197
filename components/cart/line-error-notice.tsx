import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice, type Action } from '@/design-system';
import { normalizeQuantity } from '@/domain/quantity';
import type { Schemas } from '@/lib/api/api-types';
import { removeCartLine, setCartLineQuantity } from '@/lib/cart/cart-actions';
import type { CartLine } from '@/lib/cart/cart-store';
import type { CartArticle } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isOrderable, type OrderableProduct } from '@/lib/product/orderable-product';
import { useUserServices } from '@/lib/services/services-context';

import { useAddToCart } from '../add-to-cart/use-add-to-cart';
import { formatPrice } from '../product/price';
import { useIsCartLocked } from './use-is-cart-locked';
import { useRemoveLine } from './use-remove-line';

type LineErrorNoticeProps = {
  line: CartLine;
  error: Schemas['CartLineError'];
  article: CartArticle | undefined;
  onRepriceQuote: (lineId: string) => void;
};

type Resolution = { detail?: string; action: Action };

/** Says why a line cannot be ordered, and offers the action that resolves it. */
export function LineErrorNotice({ line, error, article, onRepriceQuote }: LineErrorNoticeProps): ReactNode {
  const { cartStore } = useUserServices();
  const i18n = useI18n();
  const { t, formatQuantity } = i18n;
  const router = useRouter();
  const addToCart = useAddToCart();
  const isLocked = useIsCartLocked();
  const removeAction = useRemoveLine(line);

  function offerValidQuantity(): Resolution {
    const { qty } = normalizeQuantity(line.qty, line.packSize);
    return {
      detail: t.cart.currentPackSize(formatQuantity(line.packSize, line.unit)),
      action: {
        label: t.cart.changeQuantityTo(formatQuantity(qty, line.unit)),
        onPress: () => setCartLineQuantity(cartStore, line.id, qty),
      },
    };
  }

  function offerRevisedQuote(id: string): Resolution {
    const onPress = (): void => router.push({ pathname: '/quotes/[id]', params: { id } });
    return { action: { label: t.cart.viewQuote, onPress } };
  }

  function offerCurrentPrices({ product }: CartArticle): Resolution {
    return {
      detail: product && isOrderable(product) ? t.cart.currentPrice(formatPrice(product, i18n)) : undefined,
      action: { label: t.cart.applyCurrentPrices, onPress: () => onRepriceQuote(line.id) },
    };
  }

  function offerSuccessor(successor: OrderableProduct): Resolution {
    function replaceLine(): void {
      removeCartLine(cartStore, line.id);
      addToCart([{ product: successor, qty: successor.unit === line.unit ? line.qty : successor.packSize }]);
    }
    return {
      detail: t.cart.successorOffer(successor.name, formatPrice(successor, i18n)),
      action: { label: t.cart.replaceWithSuccessor, onPress: replaceLine },
    };
  }

  function getResolution(): Resolution {
    const isQuoteRevised = error === 'quoteNotFound' || error === 'quoteIncomplete';
    if (error === 'invalidQuantity') return offerValidQuantity();
    if (line.quote && isQuoteRevised) return offerRevisedQuote(line.quote.id);
    if (line.quote && article) return offerCurrentPrices(article);
    if (article?.successor && isOrderable(article.successor)) return offerSuccessor(article.successor);
    return { action: { ...removeAction, label: t.cart.remove } };
  }

  const { detail, action } = getResolution();
  const reason = t.cart.lineErrors[error];
  return (
    <Notice
      tone="error"
      message={detail ? `${reason} ${detail}` : reason}
      action={isLocked ? undefined : action}
    />
  );
}
