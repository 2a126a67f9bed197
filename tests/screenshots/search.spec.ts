import { test } from './support/fixtures';

test.beforeEach(async ({ app, startSession, t }) => {
  await startSession();
  await app.openTab('catalog');
  await app.pressButton(t.search.fieldLabel);
});

test('search @content', async ({ app, captureScreen, page, t }) => {
  await captureScreen('search-start');
  await app.submitSearch('nym 3x1,5');
  await captureScreen('search-results', t.search.sortOrders.relevance);
  await app.submitSearch('nym');
  await app.pressButton(t.search.filter.title);
  await page.getByRole('checkbox', { name: 'Norkab' }).click();
  await captureScreen('search-filter-sheet');
});

test('sorting and price filter', async ({ app, captureScreen, t }) => {
  await app.submitSearch('nym 3x1,5');
  await app.pressRow(t.search.sortBy);
  await captureScreen('search-sort-sheet');
  await app.closeSheet();

  await app.pressButton(t.search.filter.title);
  await app.fillField(t.search.filter.minPrice, '65');
  await app.fillField(t.search.filter.maxPrice, '50');
  await captureScreen('search-filter-invalid', t.search.filter.priceErrors.invertedRange);
  await app.closeSheet();
  await captureScreen('search-filtered');
});

test('inexact queries', async ({ app, captureScreen, t }) => {
  await app.submitSearch('zzzqq');
  await captureScreen('search-empty', t.search.noResults);
  await app.submitSearch('circut breakr');
  await captureScreen('search-corrected', t.search.showingResultsFor);
  await app.submitSearch('nym 3x1.5 purple');
  await captureScreen('search-partial-matches', t.search.partialMatches);
  await app.submitSearch('n');
  await captureScreen('search-recent', t.search.recentSearches);
});

test('search offline', async ({ app, captureScreen, network, t }) => {
  await network.injectFault('offline');
  await app.submitSearch('led bulb');
  await captureScreen('search-offline', t.search.offlineTitle);
});

test('next page fails', async ({ app, captureScreen, network, t }) => {
  await app.submitSearch('led bulb');
  await app.waitForText(t.search.sortOrders.relevance);
  await network.injectFault('serverError');
  await app.scrollToText(t.common.retry);
  await captureScreen('search-next-page-error');
});
