import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, radii, Text, useTheme } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import { useI18n } from '@/lib/i18n/i18n-context';

import { PRODUCT_IMAGE_SIZES, ProductImage } from '../product/product-image';
import { formatProductCount } from './format-product-count';

type CategoryRowProps = { category: Category; onPress: (category: Category) => void };

export function CategoryRow({ category, onPress }: CategoryRowProps): ReactNode {
  const i18n = useI18n();
  const { name, imageUrl, productCount } = category;

  return (
    <ListRow
      title={name}
      subtitle={formatProductCount(productCount, i18n)}
      leading={imageUrl ? <ProductImage imageUrl={imageUrl} size="medium" /> : <Monogram name={name} />}
      hasChevron
      onPress={() => onPress(category)}
    />
  );
}

function Monogram({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.monogram, { backgroundColor: colors.accentTint }]}>
      <Text variant="title" tone="accent">
        {name.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PRODUCT_IMAGE_SIZES.medium,
    height: PRODUCT_IMAGE_SIZES.medium,
    borderRadius: radii.tile,
  },
});
