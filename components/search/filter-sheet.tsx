import { useState, type ReactNode } from 'react';

import { Button, Sheet } from '@/design-system';
import { useI18n, type I18n } from '@/lib/i18n/i18n-context';
import type { SearchScope } from '@/lib/search/search-criteria';
import { NO_FILTERS } from '@/lib/search/search-filters';
import type { SearchResultsQuery } from '@/lib/search/use-search-results';

import { ListSkeleton } from '../list/list-skeleton';
import { QueryContent } from '../state/query-content';
import type { FilterControlProps } from './filter-control-props';
import { FilterForm } from './filter-form';

type FilterSheetProps = FilterControlProps & {
  isOpen: boolean;
  onClose: () => void;
  scope: SearchScope;
  resultsQuery: SearchResultsQuery;
};

/** Every change applies at once, so one response updates the counts here and the rows behind the sheet. */
export function FilterSheet({ isOpen, onClose, resultsQuery, ...formProps }: FilterSheetProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  // As the form's key, this makes Reset discard typed text too.
  const [resetCount, setResetCount] = useState(0);

  function resetFilters(): void {
    formProps.onChange(NO_FILTERS);
    setResetCount(resetCount + 1);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t.search.filter.title}
      closeLabel={t.common.close}
      headerAction={{ label: t.search.filter.reset, onPress: resetFilters }}
      footer={<Button label={getSubmitLabel(resultsQuery, i18n)} onPress={onClose} />}
    >
      <QueryContent query={resultsQuery} skeleton={<ListSkeleton rowCount={4} lineCount={2} />}>
        {(results) => <FilterForm key={resetCount} results={results} {...formProps} />}
      </QueryContent>
    </Sheet>
  );
}

function getSubmitLabel({ data, isPlaceholderData }: SearchResultsQuery, { t, formatNumber }: I18n): string {
  if (!data || isPlaceholderData) return t.search.filter.showResults;
  const { totalCount } = data;
  return t.search.filter.showCountedResults(`${formatNumber(totalCount)} ${t.search.resultNoun(totalCount)}`);
}
