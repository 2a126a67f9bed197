import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FilterBar } from '@/components/search/filter-bar';
import { RecentSearches } from '@/components/search/recent-searches';
import { ScrollableContent } from '@/components/search/scrollable-content';
import { SearchHeader } from '@/components/search/search-header';
import { SearchResultsView } from '@/components/search/search-results-view';
import { SelectedProductPane } from '@/components/search/selected-product-pane';
import { useHitSelection } from '@/components/search/use-hit-selection';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { Screen, SplitView } from '@/design-system';
import { isSearchable, type SearchScope } from '@/lib/search/search-criteria';
import { NO_FILTERS } from '@/lib/search/search-filters';
import { useSearchCriteria } from '@/lib/search/use-search-criteria';
import { useSearchResults } from '@/lib/search/use-search-results';

export default function SearchRoute(): ReactNode {
  const {
    q = '',
    categoryId,
    isNew,
  } = useLocalSearchParams<{ q?: string; categoryId?: string; isNew?: string }>();
  const scope = { categoryId, isNew: isNew === 'true' };

  // A link can change the parameters of the open screen. The key then starts a new search.
  return <SearchScreen key={JSON.stringify([q, scope])} initialText={q} scope={scope} />;
}

function SearchScreen({ initialText, scope }: { initialText: string; scope: SearchScope }): ReactNode {
  const { criteria, setText, setSortOrder, updateFilters } = useSearchCriteria(initialText, scope);
  const resultsQuery = useSearchResults(criteria);
  const selection = useHitSelection(resultsQuery.data?.hits);
  const hasSearch = isSearchable(criteria);

  const header = (
    <>
      <SearchHeader criteria={criteria} onTextChange={setText} />
      {hasSearch && (
        <FilterBar
          filters={criteria.filters}
          scope={scope}
          resultsQuery={resultsQuery}
          onChange={updateFilters}
        />
      )}
      {!resultsQuery.isFetchNextPageError && (
        <ConnectionBanner query={hasSearch ? resultsQuery : undefined} />
      )}
    </>
  );

  const content = hasSearch ? (
    <SearchResultsView
      criteria={criteria}
      resultsQuery={resultsQuery}
      selection={selection}
      onSortOrderChange={setSortOrder}
      onRemoveFilters={() => updateFilters(NO_FILTERS)}
    />
  ) : (
    <ScrollableContent>
      <RecentSearches onSelect={setText} />
    </ScrollableContent>
  );

  return (
    <SplitView
      list={
        <Screen edges={['top']} header={header}>
          {content}
        </Screen>
      }
      detail={<SelectedProductPane articleNumber={selection.selectedArticleNumber} />}
    />
  );
}
