import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Sheet, spacing, Text, TextLink, useLayout, ValueRow } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { OrderableProduct } from '@/lib/product/orderable-product';

const BASIS_POINTS_PER_PERCENT = 100;

type MetalSurchargeProps = {
  product: OrderableProduct<Schemas['Product']>;
  quotation?: Schemas['MetalQuotation'] | null;
};

/** The surcharge's share of the price, with a sheet that shows how it is calculated. */
export function MetalSurcharge({ product, quotation }: MetalSurchargeProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { surcharge } = t.productDetail;
  const { isLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const metalName = surcharge.metals[product.metalCode ?? ''] ?? surcharge.otherMetal;

  return (
    <View style={[styles.row, !isLargeText && styles.overlapping]}>
      <Text variant="caption" tone="secondary">
        {surcharge.included(formatMoney(product.metalSurchargeCents), metalName)} ·
      </Text>
      <TextLink label={surcharge.details} variant="caption" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={surcharge.title(metalName)}
        closeLabel={t.common.close}
      >
        <SurchargeBreakdown product={product} quotation={quotation} metalName={metalName} />
      </Sheet>
    </View>
  );
}

function SurchargeBreakdown({
  product,
  quotation,
  metalName,
}: MetalSurchargeProps & { metalName: string }): ReactNode {
  const { t, formatDate, formatMoney, formatNumber, formatPriceUnit, formatQuantity } = useI18n();
  const { surcharge } = t.productDetail;
  const { netPriceCents, metalSurchargeCents, priceUnit, unit } = product;
  const weight = `${formatQuantity(product.metalWeightKgPer1000Units ?? 0, 'kg')} ${formatPriceUnit(1000, unit)}`;

  function formatArticlePrice(cents: number): string {
    return `${formatMoney(cents)} ${formatPriceUnit(priceUnit, unit)}`;
  }

  function formatMetalPrice(cents: number): string {
    return `${formatMoney(cents)} ${formatPriceUnit(100, 'kg')}`;
  }

  return (
    <>
      <ListGroup>
        <ValueRow
          label={surcharge.articlePrice}
          value={formatArticlePrice(netPriceCents - metalSurchargeCents)}
        />
        <ValueRow label={surcharge.title(metalName)} value={formatArticlePrice(metalSurchargeCents)} />
        <ValueRow label={surcharge.netPrice} value={formatArticlePrice(netPriceCents)} isEmphasized />
      </ListGroup>
      <Text tone="secondary">{surcharge.explanation}</Text>
      <ListGroup>
        <ValueRow label={surcharge.weight(metalName)} value={weight} />
        <ValueRow
          label={surcharge.basePrice}
          value={formatMetalPrice(product.metalBasePriceCentsPer100Kg ?? 0)}
        />
        {quotation && (
          <ValueRow
            label={surcharge.quotation(metalName, formatDate(quotation.updatedAt))}
            value={formatMetalPrice(quotation.priceCentsPer100Kg)}
          />
        )}
        {quotation && (
          <ValueRow
            label={surcharge.procurement}
            value={`${formatNumber(quotation.procurementBasisPoints / BASIS_POINTS_PER_PERCENT)} %`}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  // The link's touch target extends into the space above and below the line.
  overlapping: { marginVertical: -spacing.md },
});
