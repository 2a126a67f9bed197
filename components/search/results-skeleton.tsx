import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, spacing, useLayout } from '@/design-system';

import { ProductListSkeleton } from '../product/product-list-skeleton';

export function ResultsSkeleton(): ReactNode {
  const { gutter } = useLayout();

  return (
    <View>
      <View style={[styles.summary, { paddingHorizontal: gutter }]}>
        <Skeleton width="25%" />
        <Skeleton width="25%" />
      </View>
      <ProductListSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: spacing.sm },
});
