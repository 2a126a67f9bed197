import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryGridSkeleton } from '@/components/catalog/category-grid';
import { CategoryLevel } from '@/components/catalog/category-level';
import { SearchLauncher } from '@/components/search/search-launcher';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { ListQueryContent } from '@/components/state/list-query-content';
import { EmptyState, Screen, ScreenTitle } from '@/design-system';
import { useCategories } from '@/lib/catalog/use-categories';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function CatalogScreen(): ReactNode {
  const { t } = useI18n();
  const categoriesQuery = useCategories();

  return (
    <Screen
      edges={['top']}
      header={
        <>
          <ScreenTitle title={t.catalog.title} />
          <SearchLauncher />
          <ConnectionBanner query={categoriesQuery} />
        </>
      }
    >
      <ListQueryContent
        query={categoriesQuery}
        skeleton={<CategoryGridSkeleton />}
        isEmpty={(categories) => categories.length === 0}
        emptyState={
          <EmptyState
            icon="grid-outline"
            title={t.catalog.emptyTitle}
            message={t.catalog.emptyMessage}
            action={{ label: t.catalog.startSearch, onPress: () => router.push('/search') }}
          />
        }
      >
        {(categories) => <CategoryLevel categories={categories} onRefresh={categoriesQuery.refetch} />}
      </ListQueryContent>
    </Screen>
  );
}
