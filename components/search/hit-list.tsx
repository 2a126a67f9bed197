import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Notice, Section, spacing } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { SearchCriteria } from '@/lib/search/search-criteria';
import { isPartialMatch, type SearchHit, type SearchResults } from '@/lib/search/search-results';
import type { SearchResultsQuery } from '@/lib/search/use-search-results';

import { GroupedFlashList } from '../list/grouped-flash-list';
import { ProductRow } from '../product/product-row';
import { PartialMatchRow } from './partial-match-row';
import type { HitSelection } from './use-hit-selection';

type HitListProps = {
  results: SearchResults;
  header: ReactElement;
  /** The list scrolls to the top whenever this changes. */
  criteria: SearchCriteria;
  resultsQuery: SearchResultsQuery;
  selection: HitSelection;
};

export function HitList({ results, header, criteria, resultsQuery, selection }: HitListProps): ReactNode {
  const { hits, isTruncated } = results;
  const { selectedArticleNumber, selectHit } = selection;
  const listRef = useRef<FlashListRef<SearchHit>>(null);
  const previousCriteriaRef = useRef(criteria);

  useEffect(() => {
    if (criteria !== previousCriteriaRef.current) listRef.current?.scrollToTop();
    previousCriteriaRef.current = criteria;
  }, [criteria]);

  const renderRow = useCallback(
    (hit: SearchHit) =>
      isPartialMatch(hit) ? (
        <PartialMatchRow product={hit} onPress={selectHit} />
      ) : (
        <ProductRow product={hit} onPress={selectHit} />
      ),
    [selectHit],
  );

  return (
    <GroupedFlashList
      ref={listRef}
      testID="search-results"
      items={hits}
      getKey={getArticleNumber}
      renderRow={renderRow}
      renderGroupHeader={renderGroupHeader}
      selectedKey={selectedArticleNumber}
      ListHeaderComponent={header}
      ListFooterComponent={isTruncated ? <ResultLimitNotice hitCount={hits.length} /> : undefined}
      infiniteQuery={resultsQuery}
    />
  );
}

function getArticleNumber(hit: SearchHit): string {
  return hit.articleNumber;
}

function renderGroupHeader(hit: SearchHit, previousHit: SearchHit | undefined): ReactNode {
  const followsPartialMatch = previousHit !== undefined && isPartialMatch(previousHit);
  return isPartialMatch(hit) && !followsPartialMatch ? <PartialMatchesHeading /> : null;
}

function PartialMatchesHeading(): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.heading}>
      <Section title={t.search.partialMatches} />
    </View>
  );
}

function ResultLimitNotice({ hitCount }: { hitCount: number }): ReactNode {
  const { t, formatNumber } = useI18n();
  return (
    <Column paddingVertical="lg">
      <Notice message={t.search.resultLimitReached(formatNumber(hitCount))} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
