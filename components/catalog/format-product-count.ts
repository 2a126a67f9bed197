import type { I18n } from '@/lib/i18n/i18n-context';

export function formatProductCount(productCount: number, { t, formatNumber }: I18n): string {
  return `${formatNumber(productCount)} ${t.catalog.productNoun(productCount)}`;
}
