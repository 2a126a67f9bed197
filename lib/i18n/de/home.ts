import type * as en from '../en';

export const home: typeof en.home = {
  yourBranch: 'Niederlassung',
  changeBranch: (branch) => `Ihre Niederlassung: ${branch}. Niederlassung wechseln`,
  offers: 'Aktionen',
  offer: 'Aktion',
  offerSummary: (articleCount, date) => `${articleCount} Artikel · bis ${date}`,
  emptyOfferTitle: 'Keine Artikel mehr in dieser Aktion',
  emptyOfferMessage: 'Ähnliche Artikel finden Sie im Katalog.',
  newProducts: 'Neuheiten',
  seeAllNewProducts: 'Alle Neuheiten ansehen',
  range: 'Unser Sortiment',
  seeAllCategories: 'Alle Kategorien ansehen',
  buyAgain: 'Nachbestellen',
  seeAllBuyAgain: 'Alle Artikel zum Nachbestellen ansehen',
  lastOrdered: (quantity) => `Zuletzt bestellt: ${quantity}`,
  emptyBuyAgainTitle: 'Noch nichts bestellt',
  emptyBuyAgainMessage: 'Was Sie bestellen, können Sie hier direkt nachbestellen.',
  emptyTitle: 'Finden Sie Ihren ersten Artikel',
  emptyMessage:
    'Suchen Sie nach Artikelnummer oder Begriff, scannen Sie ein Etikett oder stöbern Sie im Sortiment.',
};
