import type { ReactNode } from 'react';

import { findCategory, listAncestors } from '@/lib/catalog/category-tree';
import { useCategories } from '@/lib/catalog/use-categories';
import { useI18n } from '@/lib/i18n/i18n-context';

import { Breadcrumb } from './breadcrumb';

export function CategoryBreadcrumb({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useI18n();
  const categories = useCategories().data ?? [];
  const category = findCategory(categories, categoryId);

  if (!category) return <Breadcrumb ancestors={[]} currentName={t.search.filter.category} />;
  return <Breadcrumb ancestors={listAncestors(categories, category)} currentName={category.name} />;
}
