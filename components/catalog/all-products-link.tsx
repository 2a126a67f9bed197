import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListGroup, ListRow, spacing } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import { useI18n } from '@/lib/i18n/i18n-context';

import { PRODUCT_IMAGE_SIZES } from '../product/product-image';
import { formatProductCount } from './format-product-count';

export function AllProductsLink({ category }: { category: Category }): ReactNode {
  const i18n = useI18n();

  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          title={i18n.t.catalog.allProducts}
          subtitle={formatProductCount(category.productCount, i18n)}
          leading={
            <View style={styles.icon}>
              <IconTile icon="list" />
            </View>
          }
          hasChevron
          onPress={() => router.push({ pathname: '/search', params: { categoryId: category.id } })}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  icon: { alignItems: 'center', width: PRODUCT_IMAGE_SIZES.medium },
});
