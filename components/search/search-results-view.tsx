import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { durationsMs, EmptyState, ScrollableContent } from '@/design-system';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { SearchCriteria, SortOrder } from '@/lib/search/search-criteria';
import type { SearchResults } from '@/lib/search/search-results';
import type { SearchResultsQuery } from '@/lib/search/use-search-results';

import { ListQueryContent } from '../state/list-query-content';
import { HitList } from './hit-list';
import { NoResults } from './no-results';
import { ResultsSkeleton } from './results-skeleton';
import { ResultsSummary } from './results-summary';
import { SortPicker } from './sort-picker';
import type { HitSelection } from './use-hit-selection';

const CURRENT_STYLE = { flex: 1, opacity: 1 };

/** Dims the previous results once a response is overdue, so that nobody takes them for the new ones. */
const OUTDATED_STYLE = {
  flex: 1,
  opacity: 0.5,
  transitionProperty: 'opacity',
  transitionDelay: `${durationsMs.slow}ms`,
  transitionDuration: `${durationsMs.medium}ms`,
} as const;

type SearchResultsViewProps = {
  criteria: SearchCriteria;
  resultsQuery: SearchResultsQuery;
  selection: HitSelection;
  onSortOrderChange: (sortOrder: SortOrder) => void;
  onRemoveFilters: () => void;
};

export function SearchResultsView(props: SearchResultsViewProps): ReactNode {
  const { resultsQuery } = props;
  const { data, isPlaceholderData, refetch } = resultsQuery;
  const isOffline = useIsOffline();

  if (isOffline && (!data || isPlaceholderData)) {
    return <OfflineState isRetrying={resultsQuery.isFetching} onRetry={() => void refetch()} />;
  }
  return (
    <ListQueryContent query={resultsQuery} skeleton={<ResultsSkeleton />}>
      {(results) => (
        <Animated.View style={isPlaceholderData ? OUTDATED_STYLE : CURRENT_STYLE}>
          <LoadedResults {...props} results={results} />
        </Animated.View>
      )}
    </ListQueryContent>
  );
}

function LoadedResults({
  results,
  onSortOrderChange,
  onRemoveFilters,
  ...listProps
}: SearchResultsViewProps & { results: SearchResults }): ReactNode {
  const { criteria, resultsQuery } = listProps;

  if (results.hits.length === 0) {
    return (
      <ScrollableContent>
        <NoResults criteria={criteria} onRemoveFilters={onRemoveFilters} />
      </ScrollableContent>
    );
  }

  const header =
    results.totalCount === 0 ? (
      <NoResults criteria={criteria} onRemoveFilters={onRemoveFilters} isCompact />
    ) : (
      <ResultsSummary
        results={results}
        isOutdated={resultsQuery.isPlaceholderData}
        sortPicker={<SortPicker sortOrder={criteria.sortOrder} onChange={onSortOrderChange} />}
      />
    );
  return <HitList {...listProps} results={results} header={header} />;
}

function OfflineState({ isRetrying, onRetry }: { isRetrying: boolean; onRetry: () => void }): ReactNode {
  const { t } = useI18n();
  return (
    <ScrollableContent>
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t.search.offlineTitle}
        message={t.search.offlineMessage}
        action={{ label: t.common.retry, isBusy: isRetrying, onPress: onRetry }}
      />
    </ScrollableContent>
  );
}
