import type { IconName, StatusTone } from '@/design-system';
import { useBranch } from '@/lib/branch/use-branches';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';

import { useStockAgeSuffix } from './use-stock-age-suffix';

/** The props of a `Badge`. */
export type StockSummary = { label: string; tone: StatusTone; icon: IconName };

export function summarizeUnknownStock(t: Dictionary): StockSummary {
  return { label: t.product.stockUnknown, tone: 'neutral', icon: 'help-circle' };
}

/** Describes a product of which nothing is in stock. */
export function summarizeBackorder(product: ProductPreview, t: Dictionary): StockSummary {
  const { isStockItem, leadTimeDays } = product;
  const tone = isStockItem ? 'warning' : 'neutral';
  if (leadTimeDays !== null)
    return { label: t.product.orderableWithLeadTime(leadTimeDays), tone, icon: 'time' };
  return { label: isStockItem ? t.product.outOfStock : t.product.orderable, tone, icon: 'time' };
}

function summarizeStock(
  product: ProductPreview,
  branchName: string,
  requiredQty: number,
  { t, formatQuantity }: I18n,
): StockSummary {
  const { stock } = product;
  if (product.isDiscontinued) return { label: t.product.discontinued, tone: 'error', icon: 'close-circle' };
  if (!stock) return summarizeUnknownStock(t);
  if (stock.branchQty > 0) {
    const quantity = formatQuantity(stock.branchQty, product.unit);
    return stock.branchQty < requiredQty
      ? { label: t.cart.partialPickup(quantity, branchName), tone: 'warning', icon: 'alert-circle' }
      : { label: t.product.stockAtBranch(quantity, branchName), tone: 'success', icon: 'checkmark-circle' };
  }
  if (stock.deliveryQty > 0) return { label: t.product.deliveryOnly, tone: 'accent', icon: 'cube' };
  return summarizeBackorder(product, t);
}

/** Returns the fastest way to get `product`, with the stock's time once it is stale. */
export function useStockSummary(product: ProductPreview, requiredQty = 1): StockSummary {
  const i18n = useI18n();
  const { stock } = product;
  const branch = useBranch(stock?.branchId);
  const ageSuffix = useStockAgeSuffix(stock?.fetchedAt);
  const summary = summarizeStock(product, branch?.name ?? i18n.t.product.yourBranch, requiredQty, i18n);

  return product.isDiscontinued ? summary : { ...summary, label: summary.label + ageSuffix };
}
