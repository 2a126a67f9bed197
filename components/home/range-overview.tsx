import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup, Section } from '@/design-system';
import { listSubcategories } from '@/lib/catalog/category-tree';
import { useCategories } from '@/lib/catalog/use-categories';
import { useI18n } from '@/lib/i18n/i18n-context';

import { CategoryRow } from '../catalog/category-row';
import { openCategory } from '../catalog/open-category';

const MAX_CATEGORY_COUNT = 5;

/** Takes the place of "Buy again" until the customer has ordered. */
export function RangeOverview(): ReactNode {
  const { t } = useI18n();
  const { data: categories = [] } = useCategories();
  const topCategories = listSubcategories(categories, null, t.common.locale).slice(0, MAX_CATEGORY_COUNT);
  if (topCategories.length === 0) return null;

  return (
    <Section
      title={t.home.range}
      action={{
        label: t.common.seeAll,
        'aria-label': t.home.seeAllCategories,
        onPress: () => router.navigate('/catalog'),
      }}
    >
      <ListGroup>
        {topCategories.map((category) => (
          <CategoryRow
            key={category.id}
            category={category}
            onPress={() => openCategory(categories, category)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
