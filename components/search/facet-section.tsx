import { useState, type ReactNode } from 'react';

import { Chip, ChipGroup, TextLink } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { FacetOption } from '@/lib/search/facets';
import { collapseOptions, hasFacetFilter, toggleFacetFilter } from '@/lib/search/search-filters';

import type { FilterControlProps } from './filter-control-props';
import { FilterSection } from './filter-section';

/** The count of such a name needs parentheses: "3 5" reads as one number. */
const ENDS_WITH_DIGIT = /\d$/;

type FacetSectionProps = FilterControlProps & { title: string; options: FacetOption[] };

export function FacetSection({ title, options, filters, onChange }: FacetSectionProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  if (options.length === 0) return null;

  const { facetFilters } = filters;
  const collapsedOptions = collapseOptions(options, facetFilters);
  const toggleLabel = isExpanded ? t.search.filter.showFewer : t.search.filter.showMore;

  return (
    <FilterSection title={title}>
      <ChipGroup>
        {(isExpanded ? options : collapsedOptions).map(({ name, count, filter }) => (
          <Chip
            key={filter.value}
            role="checkbox"
            label={name}
            count={ENDS_WITH_DIGIT.test(name) ? `(${formatNumber(count)})` : formatNumber(count)}
            isSelected={hasFacetFilter(facetFilters, filter)}
            onPress={() => onChange({ facetFilters: toggleFacetFilter(facetFilters, filter) })}
          />
        ))}
        {collapsedOptions.length < options.length && (
          <TextLink
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={toggleLabel}
            aria-label={`${toggleLabel}: ${title}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ChipGroup>
    </FilterSection>
  );
}
