import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Skeleton, Text } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ProductImage } from '../product/product-image';
import { formatProductCount } from './format-product-count';

type CategoryCardProps = { category: Category; onPress: (category: Category) => void };

export function CategoryCard({ category, onPress }: CategoryCardProps): ReactNode {
  const productCount = formatProductCount(category.productCount, useI18n());

  return (
    <Card
      aria-label={`${category.name}, ${productCount}`}
      flex={1}
      gap="sm"
      padding="sm"
      onPress={() => onPress(category)}
    >
      <View style={styles.image}>
        <ProductImage imageUrl={category.imageUrl} size="card" />
      </View>
      <Column paddingHorizontal="xs" paddingVertical="xxs">
        <Text weight="semibold" android_hyphenationFrequency="normal">
          {category.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {productCount}
        </Text>
      </Column>
    </Card>
  );
}

export function CategoryCardSkeleton(): ReactNode {
  return (
    <Card flex={1} gap="sm" padding="sm">
      <View style={styles.image}>
        <Skeleton height="100%" radius="tile" />
      </View>
      <Column gap="sm" padding="xs">
        <Skeleton width="80%" />
        <Skeleton width="50%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 3 / 2 },
});
