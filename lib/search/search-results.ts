import { SEARCH_PAGE_SIZE } from '@/domain/limits';

import type { Schemas } from '../api/api-types';

type SearchPage = Schemas['SearchResult'];

export type SearchHit = Schemas['ProductWithStock'] | Schemas['PartialMatch'];

export type SearchResults = Pick<SearchPage, 'totalCount' | 'facets' | 'correctedQuery'> & {
  /** The full matches loaded so far, followed by the partial matches. */
  hits: SearchHit[];
  /** True if the server's page limit ends the list before `totalCount`. */
  isTruncated: boolean;
};

export function isPartialMatch(hit: SearchHit): hit is Schemas['PartialMatch'] {
  return 'unmatchedTerms' in hit;
}

export function listPageHits(page: SearchPage): SearchHit[] {
  return [...page.items, ...page.partialMatches];
}

export function mergeSearchPages({ pages }: { pages: SearchPage[] }): SearchResults {
  const lastPage = pages.at(-1);
  if (!lastPage) throw new Error('mergeSearchPages requires at least one page');
  const { totalCount, facets, correctedQuery, nextPage } = lastPage;

  // A stock or price change between two requests can move a product onto the next page as well.
  const hitsByArticleNumber = new Map(pages.flatMap(listPageHits).map((hit) => [hit.articleNumber, hit]));

  return {
    totalCount,
    facets,
    correctedQuery,
    hits: [...hitsByArticleNumber.values()],
    isTruncated: nextPage === null && pages.length * SEARCH_PAGE_SIZE < totalCount,
  };
}
