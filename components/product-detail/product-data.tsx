import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, ListGroup, ListRow, Section, Text, ValueRow } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';

type ProductDataProps = { product: Schemas['Product'] & Partial<Schemas['ProductDetail']> };

export function ProductData({ product }: ProductDataProps): ReactNode {
  const { t, formatMoney, formatPriceUnit, formatQuantity } = useI18n();
  const router = useRouter();
  const labels = t.productDetail;
  const { listPriceCents, manufacturer, manufacturerPartNo, unit } = product;
  const attributes = Object.entries(product.attributes);
  const category = product.categoryPath?.at(-1);

  return (
    <>
      {attributes.length > 0 && (
        <Section title={labels.technicalData}>
          <ListGroup>
            {attributes.map(([name, value]) => (
              <ValueRow key={name} label={name} value={value} />
            ))}
          </ListGroup>
        </Section>
      )}
      {product.description ? (
        <Section title={labels.description}>
          <Card>
            <Text selectable>{product.description}</Text>
          </Card>
        </Section>
      ) : null}
      <Section title={labels.articleData}>
        <ListGroup>
          <ValueRow label={labels.articleNumber} value={product.articleNumber} isMonospace />
          {manufacturer !== '' && <ValueRow label={labels.manufacturer} value={manufacturer} />}
          {manufacturerPartNo !== '' && (
            <ValueRow label={labels.partNumber} value={manufacturerPartNo} isMonospace />
          )}
          {product.ean.length > 0 && (
            <ValueRow label={labels.ean} value={product.ean.join('\n')} isMonospace />
          )}
          <ValueRow label={labels.packagingUnit} value={formatQuantity(product.packSize, unit)} />
          {listPriceCents ? (
            <ValueRow
              label={labels.listPrice}
              value={`${formatMoney(listPriceCents)} ${formatPriceUnit(product.priceUnit, unit)}`}
            />
          ) : null}
          {category && (
            <ListRow
              title={labels.moreIn(category.name)}
              hasChevron
              onPress={() => router.push({ pathname: '/search', params: { categoryId: category.id } })}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
