import type { Schemas } from '../api/api-types';
import type { CartLine } from './cart-store';
import type { CartArticles } from './use-cart-preview';

export function getAvailableQty(stock: Schemas['StockInfo'], fulfilment: Schemas['Fulfilment']): number {
  return fulfilment === 'pickup' ? stock.branchQty : stock.deliveryQty;
}

/** A quote line and a regular line of one article draw on the same stock. */
function sumQuantitiesByArticle(lines: CartLine[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { articleNumber, qty } of lines) {
    quantities.set(articleNumber, (quantities.get(articleNumber) ?? 0) + qty);
  }
  return quantities;
}

export function getRequiredQty(lines: CartLine[], articleNumber: string): number {
  return lines
    .filter((line) => line.articleNumber === articleNumber)
    .reduce((sum, line) => sum + line.qty, 0);
}

/** Counts the articles with less stock than `lines` require. Unknown stock is no shortage. */
export function countShortages(
  lines: CartLine[],
  articles: CartArticles | undefined,
  fulfilment: Schemas['Fulfilment'],
): number {
  return [...sumQuantitiesByArticle(lines)].filter(([articleNumber, requiredQty]) => {
    const stock = articles?.get(articleNumber)?.stock;
    return stock ? getAvailableQty(stock, fulfilment) < requiredQty : false;
  }).length;
}
