import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RefreshControl, spacing, useContentPadding, useLayout } from '@/design-system';
import type { Category } from '@/lib/catalog/category-tree';
import type { PullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { Grid, GRID_CELL_PADDING } from '../list/grid';
import { CategoryCard, CategoryCardSkeleton } from './category-card';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 230;
const SKELETON_ROW_COUNT = 3;

function useColumnCount(): number {
  const { width } = useLayout();
  return Math.max(Math.floor(width / MIN_COLUMN_WIDTH), MIN_COLUMN_COUNT);
}

type CategoryGridProps = {
  categories: Category[];
  header?: ReactElement;
  pullToRefresh: PullToRefresh;
  onSelect: (category: Category) => void;
};

export function CategoryGrid({ categories, header, pullToRefresh, onSelect }: CategoryGridProps): ReactNode {
  const padding = useContentPadding();
  const columnCount = useColumnCount();

  return (
    <FlashList
      data={categories}
      keyExtractor={(category) => category.id}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <CategoryCard category={item} onPress={onSelect} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ ...padding, paddingHorizontal: padding.paddingHorizontal - GRID_CELL_PADDING }}
      refreshControl={
        <RefreshControl refreshing={pullToRefresh.isRefreshing} onRefresh={pullToRefresh.onRefresh} />
      }
    />
  );
}

export function CategoryGridSkeleton(): ReactNode {
  const columnCount = useColumnCount();

  return (
    <Grid columnCount={columnCount}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <CategoryCardSkeleton key={index} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GRID_CELL_PADDING },
  cell: { flex: 1, paddingHorizontal: GRID_CELL_PADDING, paddingBottom: spacing.md },
});
