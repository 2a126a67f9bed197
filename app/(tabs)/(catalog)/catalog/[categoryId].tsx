import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryBreadcrumb } from '@/components/catalog/category-breadcrumb';
import { CategoryLevel } from '@/components/catalog/category-level';
import { useBrowseAction } from '@/components/catalog/use-browse-action';
import { ListSkeleton } from '@/components/list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from '@/components/product/product-image';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { ListQueryContent } from '@/components/state/list-query-content';
import { EmptyState, Screen } from '@/design-system';
import { findCategory } from '@/lib/catalog/category-tree';
import { useCategories } from '@/lib/catalog/use-categories';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function CategoryScreen(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const { t } = useI18n();
  const browseAction = useBrowseAction();
  const categoriesQuery = useCategories();
  const category = findCategory(categoriesQuery.data ?? [], categoryId);

  return (
    <Screen
      header={
        <>
          {category && <CategoryBreadcrumb categoryId={categoryId} />}
          <ConnectionBanner query={categoriesQuery} />
        </>
      }
    >
      <Stack.Screen options={{ title: category?.name ?? t.catalog.title }} />
      <ListQueryContent
        query={categoriesQuery}
        skeleton={<ListSkeleton rowCount={5} lineCount={2} imageSize={PRODUCT_IMAGE_SIZES.medium} />}
        isEmpty={() => !category}
        emptyState={
          <EmptyState
            icon="help-circle-outline"
            tone="neutral"
            title={t.catalog.unknownCategoryTitle}
            message={t.catalog.unknownCategoryMessage}
            action={browseAction}
          />
        }
      >
        {(categories) => (
          <CategoryLevel categories={categories} parent={category} onRefresh={categoriesQuery.refetch} />
        )}
      </ListQueryContent>
    </Screen>
  );
}
