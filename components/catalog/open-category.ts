import { router } from 'expo-router';

import { isLeafCategory, type Category } from '@/lib/catalog/category-tree';

/** Opens the subcategories of a category, or the products of a leaf. */
export function openCategory(categories: Category[], { id }: Category): void {
  const pathname = isLeafCategory(categories, id) ? '/search' : '/catalog/[categoryId]';
  router.push({ pathname, params: { categoryId: id } }, { withAnchor: true });
}
