import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { SEARCH_PAGE_SIZE } from '@/domain/limits';

import { useSelectedBranchId } from '../branch/use-branches';
import { setProductPreview } from '../product/product-preview';
import { useUserServices } from '../services/services-context';
import { isSearchable, toSearchParameters, type SearchCriteria } from './search-criteria';
import { listPageHits, mergeSearchPages, type SearchResults } from './search-results';

export type SearchResultsQuery = UseInfiniteQueryResult<SearchResults>;

/** A change of `criteria` cancels the pending request. Within one search, the previous results stay meanwhile. */
export function useSearchResults(criteria: SearchCriteria): SearchResultsQuery {
  const { api, queryClient } = useUserServices();
  const branchId = useSelectedBranchId();
  const parameters = { ...toSearchParameters(criteria), branchId, size: SEARCH_PAGE_SIZE };
  const { searchId } = criteria;

  return useInfiniteQuery({
    queryKey: ['search', parameters],
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get('/search', { query: { ...parameters, page: pageParam }, signal });
      // The wide layout opens the first hit without a tap, so its preview has to exist beforehand.
      const [firstHit] = listPageHits(page);
      if (firstHit) setProductPreview(queryClient, firstHit);
      return page;
    },
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    select: mergeSearchPages,
    enabled: isSearchable(criteria),
    meta: { searchId },
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta?.searchId === searchId ? previousData : undefined,
  });
}
