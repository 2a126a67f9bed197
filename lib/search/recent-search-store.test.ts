import { addRecentSearch, loadRecentSearchStore } from './recent-search-store';

const EMPTY_STORAGE = {
  getItem: () => Promise.resolve(null),
  setItem: () => Promise.resolve(),
  removeItem: () => Promise.resolve(),
};

async function recordSearches(texts: string[]) {
  const store = await loadRecentSearchStore(EMPTY_STORAGE);
  for (const text of texts) addRecentSearch(store, text);
  return store.getState().queries;
}

describe('addRecentSearch', () => {
  it('moves a repeated query to the front, ignoring case and surrounding whitespace', async () => {
    expect(await recordSearches(['nym', 'b16', ' NYM '])).toEqual(['NYM', 'b16']);
  });

  it('ignores a query below the minimum length', async () => {
    expect(await recordSearches([' n '])).toEqual([]);
  });

  it('drops the oldest of eleven queries', async () => {
    const queries = await recordSearches(Array.from({ length: 11 }, (_, index) => `query ${index}`));

    expect(queries.at(-1)).toBe('query 1');
  });
});
