import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProductDetail } from '@/components/product-detail/product-detail';
import { FilterBar } from '@/components/search/filter-bar';
import { RecentSearches } from '@/components/search/recent-searches';
import { SearchHeader } from '@/components/search/search-header';
import { SearchResultsView } from '@/components/search/search-results-view';
import { useHitSelection } from '@/components/search/use-hit-selection';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { Screen, ScrollableContent, SplitView } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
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
  const { t } = useI18n();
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
      placeholder={{ icon: 'cube-outline', message: t.search.noSelection }}
      list={
        <Screen edges={['top']} header={header}>
          {content}
        </Screen>
      }
      detail={
        selection.selectedArticleNumber && (
          <ProductDetail articleNumber={selection.selectedArticleNumber} isEmbedded />
        )
      }
    />
  );
}
