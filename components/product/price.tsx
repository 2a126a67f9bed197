import type { ReactNode } from 'react';

import { Text } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';

type PricedProduct = Pick<Schemas['Product'], 'netPriceCents' | 'priceUnit' | 'unit'>;

/** Returns "€68.40 / 100 m" or "Price on request". */
export function formatPrice({ netPriceCents, priceUnit, unit }: PricedProduct, i18n: I18n): string {
  if (netPriceCents === null) return i18n.t.product.priceOnRequest;
  return `${i18n.formatMoney(netPriceCents)}\u00A0${i18n.formatPriceUnit(priceUnit, unit)}`;
}

export function Price({ product }: { product: PricedProduct }): ReactNode {
  const { t, formatMoney, formatPriceUnit } = useI18n();

  if (product.netPriceCents === null) return <Text weight="semibold">{t.product.priceOnRequest}</Text>;
  return (
    <Text variant="heading" weight="bold">
      {formatMoney(product.netPriceCents)}{' '}
      <Text variant="caption" tone="secondary">
        {formatPriceUnit(product.priceUnit, product.unit)}
      </Text>
    </Text>
  );
}
