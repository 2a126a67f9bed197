import type * as en from '../en';

export const catalog: typeof en.catalog = {
  title: 'Katalog',
  browse: 'Zum Katalog',
  breadcrumb: 'Kategoriepfad',
  productNoun: () => 'Artikel',
  allProducts: 'Alle Artikel',
  emptyTitle: 'Noch keine Kategorien',
  emptyMessage: 'Sie finden trotzdem jeden Artikel per Suchbegriff, Artikelnummer oder Barcode.',
  startSearch: 'Suche starten',
  unknownCategoryTitle: 'Kategorie nicht gefunden',
  unknownCategoryMessage: 'Diese Kategorie ist nicht mehr im Sortiment.',
};
