import type { ReactNode } from 'react';

import { useLayout } from '@/design-system';
import { listSubcategories, type Category } from '@/lib/catalog/category-tree';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { GroupedFlashList } from '../list/grouped-flash-list';
import { AllProductsLink } from './all-products-link';
import { CategoryGrid } from './category-grid';
import { CategoryRow } from './category-row';
import { openCategory } from './open-category';

type CategoryLevelProps = {
  /** The whole tree. */
  categories: Category[];
  /** Absent at the top level. */
  parent?: Category;
  onRefresh: () => Promise<unknown>;
};

/** Shows the subcategories of `parent` as a picture grid where there are pictures and room, else as rows. */
export function CategoryLevel({ categories, parent, onRefresh }: CategoryLevelProps): ReactNode {
  const { t } = useI18n();
  const { isWide, isCompact } = useLayout();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const subcategories = listSubcategories(categories, parent?.id ?? null, t.common.locale);
  const hasImages = subcategories.some((category) => category.imageUrl !== null);
  const header = parent && <AllProductsLink category={parent} />;

  function selectCategory(category: Category): void {
    openCategory(categories, category);
  }

  if (hasImages && !isCompact && (isWide || !parent)) {
    return (
      <CategoryGrid
        categories={subcategories}
        header={header}
        pullToRefresh={pullToRefresh}
        onSelect={selectCategory}
      />
    );
  }
  return (
    <GroupedFlashList
      items={subcategories}
      getKey={(category) => category.id}
      renderRow={(category) => <CategoryRow category={category} onPress={selectCategory} />}
      ListHeaderComponent={header}
      pullToRefresh={pullToRefresh}
    />
  );
}
