export const home = {
  yourBranch: 'Your branch',
  changeBranch: (branch: string): string => `Your branch: ${branch}. Change branch`,
  offers: 'Offers',
  offer: 'Offer',
  offerSummary: (articleCount: number, date: string): string =>
    `${articleCount} ${articleCount === 1 ? 'article' : 'articles'} · until ${date}`,
  emptyOfferTitle: 'No articles left in this offer',
  newProducts: 'New products',
  seeAllNewProducts: 'See all new products',
  buyAgain: 'Buy again',
  seeAllBuyAgain: 'See all products to buy again',
  lastOrdered: (quantity: string): string => `Last ordered: ${quantity}`,
  emptyBuyAgainTitle: 'Nothing ordered yet',
  emptyBuyAgainMessage: 'What you order will be here, ready to buy again in one tap.',
  emptyTitle: 'Find your first part',
  emptyMessage: 'Search by article number or keyword, scan a label, or browse the range.',
};
