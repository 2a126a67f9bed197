import type { Schemas } from '../api/api-types';

export type Category = Schemas['Category'];

/** Up to this size a level is read at a glance, and keeps the supplier's order. */
const MAX_UNSORTED_CATEGORY_COUNT = 20;

export function findCategory(
  categories: Category[],
  categoryId: string | null | undefined,
): Category | undefined {
  return categories.find((category) => category.id === categoryId);
}

/** Returns the top level if `parentId` is null. A long level is sorted by name. */
export function listSubcategories(
  categories: Category[],
  parentId: string | null,
  locale: string,
): Category[] {
  const subcategories = categories.filter((category) => category.parentId === parentId);
  if (subcategories.length <= MAX_UNSORTED_CATEGORY_COUNT) return subcategories;

  const collator = new Intl.Collator(locale);
  return subcategories.sort((first, second) => collator.compare(first.name, second.name));
}

/** Returns the categories above `category`, starting at the top level. */
export function listAncestors(categories: Category[], category: Category): Category[] {
  const parent = findCategory(categories, category.parentId);
  return parent ? [...listAncestors(categories, parent), parent] : [];
}

export function isLeafCategory(categories: Category[], categoryId: string): boolean {
  return !categories.some((category) => category.parentId === categoryId);
}
