import { useI18n } from '@/lib/i18n/i18n-context';
import { useIsStockStale } from '@/lib/product/use-is-stock-stale';

/** Returns ", as of 06:58" once the stock fetched at `fetchedAt` is stale, and an empty string until then. */
export function useStockAgeSuffix(fetchedAt: string | undefined): string {
  const { t, formatRecentTime } = useI18n();
  const isStale = useIsStockStale(fetchedAt);
  return fetchedAt && isStale ? `, ${t.product.stockAsOf(formatRecentTime(fetchedAt))}` : '';
}
