import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, spacing, Spinner, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { SearchResults } from '@/lib/search/search-results';

type ResultsSummaryProps = {
  results: SearchResults;
  /** True while `results` still belong to the previous criteria. */
  isOutdated: boolean;
  sortPicker: ReactNode;
};

export function ResultsSummary({ results, isOutdated, sortPicker }: ResultsSummaryProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const { totalCount, correctedQuery } = results;

  return (
    <View style={styles.container}>
      <Row justify="between" wrap>
        <Row gap="sm" aria-live="polite">
          <Text>
            <Text weight="bold">{formatNumber(totalCount)}</Text> {t.search.resultNoun(totalCount)}
          </Text>
          {isOutdated && <Spinner label={t.search.searching} />}
        </Row>
        {sortPicker}
      </Row>
      {correctedQuery !== null && (
        <View style={styles.correction}>
          <Text tone="secondary">
            {t.search.showingResultsFor}{' '}
            <Text weight="semibold" tone="default">
              {correctedQuery}
            </Text>
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sort picker's touch target already provides the space above the line.
  container: { marginTop: -spacing.md },
  correction: { paddingBottom: spacing.md },
});
