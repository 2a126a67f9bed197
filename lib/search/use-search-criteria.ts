import { useState } from 'react';

import { useAppServices } from '../services/services-context';
import { isSearchable, type SearchCriteria, type SearchScope, type SortOrder } from './search-criteria';
import { NO_FILTERS, type SearchFilters } from './search-filters';

type SearchCriteriaState = {
  criteria: SearchCriteria;
  setText: (text: string) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
  updateFilters: (changes: Partial<SearchFilters>) => void;
};

/** Emptying the field starts the search for another part, to which only the availability filters still apply. */
function applyText(criteria: SearchCriteria, text: string): SearchCriteria {
  const nextCriteria = { ...criteria, text };
  if (isSearchable(nextCriteria)) return nextCriteria;
  return {
    ...nextCriteria,
    searchId: criteria.searchId + 1,
    filters: { ...criteria.filters, facetFilters: [], priceRange: {} },
  };
}

export function useSearchCriteria(initialText: string, scope: SearchScope): SearchCriteriaState {
  const { device } = useAppServices();
  const [criteria, setCriteria] = useState<SearchCriteria>({
    searchId: 0,
    text: initialText,
    scope,
    filters: NO_FILTERS,
    sortOrder: 'relevance',
  });

  return {
    criteria,
    setText: (text) => setCriteria((current) => applyText(current, text)),
    setSortOrder: (sortOrder) => {
      device.playHaptic('selection');
      setCriteria((current) => ({ ...current, sortOrder }));
    },
    updateFilters: (changes) => {
      device.playHaptic('selection');
      setCriteria((current) => ({ ...current, filters: { ...current.filters, ...changes } }));
    },
  };
}
