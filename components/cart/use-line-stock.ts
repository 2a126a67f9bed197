import type { Schemas } from '@/lib/api/api-types';
import { useSelectedBranch } from '@/lib/branch/use-branches';
import { getAvailableQty, getRequiredQty } from '@/lib/cart/cart-stock';
import type { CartLine } from '@/lib/cart/cart-store';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticle } from '@/lib/cart/use-cart-preview';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';

import { useStockAgeSuffix } from '../product/use-stock-age-suffix';
import { summarizeBackorder, summarizeUnknownStock, type StockSummary } from '../product/use-stock-summary';

type LineStock = { badge: StockSummary | null; warning: string | null };

type Availability = {
  product: Schemas['Product'];
  isPickup: boolean;
  branchName: string;
  requiredQty: number;
  /** The stock for the chosen fulfilment. */
  availableQty: number;
  deliveryQty: number;
  ageSuffix: string;
};

function getBadge(availability: Availability, { t, formatQuantity }: I18n): StockSummary | null {
  const { product, isPickup, branchName, requiredQty, availableQty, deliveryQty, ageSuffix } = availability;
  if (availableQty >= requiredQty) {
    const quantity = formatQuantity(availableQty, product.unit);
    const label = isPickup ? t.product.stockAtBranch(quantity, branchName) : t.cart.deliveryStock(quantity);
    return { label: label + ageSuffix, tone: 'success', icon: 'checkmark-circle' };
  }
  if (availableQty > 0 || deliveryQty > 0) return null;
  const backorder = summarizeBackorder(product, t);
  return { ...backorder, label: backorder.label + ageSuffix };
}

function getWarning(availability: Availability, { t, formatQuantity }: I18n): string | null {
  const { product, isPickup, branchName, requiredQty, availableQty, ageSuffix } = availability;
  if (availableQty >= requiredQty) return null;
  if (availableQty === 0) {
    return isPickup ? `${t.cart.noPickupStock(branchName)}${ageSuffix}. ${t.cart.pickupDelayed}` : null;
  }
  const quantity = formatQuantity(availableQty, product.unit);
  const shortage = isPickup ? t.cart.partialPickup(quantity, branchName) : t.cart.partialDelivery(quantity);
  return `${shortage}${ageSuffix}. ${t.cart.restFollows}`;
}

/** Describes the stock of a line's article for the chosen fulfilment. */
export function useLineStock(line: CartLine, article: CartArticle | undefined): LineStock {
  const i18n = useI18n();
  const { t } = i18n;
  const { product, stock } = article ?? {};
  const [fulfilment] = useDraftField('fulfilment');
  const branch = useSelectedBranch();
  const ageSuffix = useStockAgeSuffix(stock?.fetchedAt);
  const requiredQty = useCart((cart) => getRequiredQty(cart.lines, line.articleNumber));

  if (!product || !stock) {
    return { badge: summarizeUnknownStock(t), warning: null };
  }
  const availability: Availability = {
    product,
    isPickup: fulfilment === 'pickup',
    branchName: branch?.name ?? t.product.yourBranch,
    requiredQty,
    availableQty: getAvailableQty(stock, fulfilment),
    deliveryQty: stock.deliveryQty,
    ageSuffix,
  };
  return { badge: getBadge(availability, i18n), warning: getWarning(availability, i18n) };
}
