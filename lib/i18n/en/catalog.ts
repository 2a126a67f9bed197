export const catalog = {
  title: 'Catalogue',
  browse: 'Browse the catalogue',
  breadcrumb: 'Category path',
  productNoun: (count: number): string => (count === 1 ? 'product' : 'products'),
  allProducts: 'All products in this category',
  emptyTitle: 'No categories yet',
  emptyMessage: 'You can still find every product by keyword, article number or barcode.',
  startSearch: 'Start a search',
  unknownCategoryTitle: 'Category not found',
  unknownCategoryMessage: 'This category is no longer in the range.',
};
