import type { Schemas } from '../api/api-types';
import { mergeSearchPages } from './search-results';

function createPage(articleNumbers: string[], totalCount: number, nextPage: number | null) {
  return {
    totalCount,
    nextPage,
    items: articleNumbers.map((articleNumber) => ({ articleNumber }) as Schemas['ProductWithStock']),
    partialMatches: [],
    correctedQuery: null,
    facets: {} as Schemas['SearchFacets'],
  };
}

describe('mergeSearchPages', () => {
  it('lists a product once if two pages contain it', () => {
    const pages = [createPage(['1', '2'], 4, 2), createPage(['2', '3'], 4, null)];

    expect(mergeSearchPages({ pages }).hits.map((hit) => hit.articleNumber)).toEqual(['1', '2', '3']);
  });

  it.each([
    { totalCount: 31, nextPage: null, isTruncated: true },
    { totalCount: 31, nextPage: 2, isTruncated: false },
    { totalCount: 30, nextPage: null, isTruncated: false },
  ])(
    'sets isTruncated=$isTruncated for totalCount=$totalCount, nextPage=$nextPage',
    ({ totalCount, nextPage, isTruncated }) => {
      expect(mergeSearchPages({ pages: [createPage([], totalCount, nextPage)] })).toMatchObject({
        isTruncated,
      });
    },
  );
});
