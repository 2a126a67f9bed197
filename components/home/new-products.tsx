import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section, spacing, useLayout } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOpenProduct } from '@/lib/product/product-preview';

import { Grid } from '../list/grid';
import { Price } from '../product/price';
import { ProductImage } from '../product/product-image';
import { ProductName } from '../product/product-name';
import { Carousel } from './carousel';

const CARD_WIDTH = 152;
const LARGE_TEXT_CARD_WIDTH = 240;

export function NewProducts({ products }: { products: Schemas['ProductWithStock'][] }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const { isWide, isLargeText, width, gutter } = useLayout();
  const cardWidth = isLargeText ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  const columnCount = Math.floor((width - 2 * gutter) / (cardWidth + spacing.md));
  const cards = products.map((product) => <ProductCard key={product.articleNumber} product={product} />);

  return (
    <Section
      title={t.home.newProducts}
      action={{
        label: t.common.seeAll,
        'aria-label': t.home.seeAllNewProducts,
        onPress: () => router.push('/search?isNew=true'),
      }}
    >
      {isWide ? (
        <Grid columnCount={columnCount}>{cards.slice(0, columnCount)}</Grid>
      ) : (
        <Carousel label={t.home.newProducts} itemWidth={cardWidth}>
          {cards}
        </Carousel>
      )}
    </Section>
  );
}

function ProductCard({ product }: { product: Schemas['ProductWithStock'] }): ReactNode {
  const openProduct = useOpenProduct();
  return (
    <Card flex={1} gap="sm" padding="sm" onPress={() => openProduct(product)}>
      <View style={styles.image}>
        <ProductImage imageUrl={product.imageUrls[0]} size="card" />
      </View>
      <View style={styles.caption}>
        <ProductName name={product.name} variant="caption" weight="medium" numberOfLines={2} />
        <Price product={product} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { height: 96 },
  caption: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
