import { useState, type ReactNode } from 'react';

import { Chip, ChipGroup } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { formatPriceRange, hasPriceBound } from '@/lib/search/price-range';
import type { SearchScope } from '@/lib/search/search-criteria';
import { countActiveFilters, toggleFacetFilter } from '@/lib/search/search-filters';
import type { SearchResultsQuery } from '@/lib/search/use-search-results';

import type { FilterControlProps } from './filter-control-props';
import { FilterSheet } from './filter-sheet';

const AVAILABILITY_FILTERS = ['inStockAtBranch', 'deliverable'] as const;

type FilterBarProps = FilterControlProps & { scope: SearchScope; resultsQuery: SearchResultsQuery };

export function FilterBar(props: FilterBarProps): ReactNode {
  const { filters, onChange } = props;
  const i18n = useI18n();
  const labels = i18n.t.search.filter;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);
  const isFiltered = activeCount > 0;

  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          icon="options-outline"
          label={isFiltered ? `${labels.title} · ${activeCount}` : labels.title}
          aria-label={isFiltered ? labels.titleWithCount(activeCount) : labels.title}
          isSelected={isFiltered}
          onPress={() => setIsSheetOpen(true)}
        />
        {filters.facetFilters.map((filter) => (
          <FilterChip
            key={`${filter.parameter}=${filter.value}`}
            label={filter.label}
            isActive
            onPress={() => onChange({ facetFilters: toggleFacetFilter(filters.facetFilters, filter) })}
          />
        ))}
        {hasPriceBound(filters.priceRange) && (
          <FilterChip
            label={formatPriceRange(filters.priceRange, i18n)}
            isActive
            onPress={() => onChange({ priceRange: {} })}
          />
        )}
        {AVAILABILITY_FILTERS.map((name) => (
          <FilterChip
            key={name}
            label={labels[name]}
            isActive={filters[name]}
            onPress={() => onChange({ [name]: !filters[name] })}
          />
        ))}
      </ChipGroup>
      <FilterSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

type FilterChipProps = { label: string; isActive: boolean; onPress: () => void };

function FilterChip({ label, isActive, onPress }: FilterChipProps): ReactNode {
  const { t } = useI18n();
  const spokenLabel = isActive ? t.search.filter.remove(label) : label;
  return <Chip label={label} aria-label={spokenLabel} isRemovable={isActive} onPress={onPress} />;
}
