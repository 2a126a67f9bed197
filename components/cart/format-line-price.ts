import type { UnitPrice } from '@/lib/cart/cart-store';
import type { I18n } from '@/lib/i18n/i18n-context';

import { formatPrice } from '../product/price';

/** Returns "€68.40 / 100 m". */
export function formatLinePrice({ unitPriceCents, priceUnit }: UnitPrice, unit: string, i18n: I18n): string {
  return formatPrice({ netPriceCents: unitPriceCents, priceUnit, unit }, i18n);
}
