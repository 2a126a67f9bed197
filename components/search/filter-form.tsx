import type { ReactNode } from 'react';

import { useI18n } from '@/lib/i18n/i18n-context';
import { listAttributeOptions, listCategoryOptions, listManufacturerOptions } from '@/lib/search/facets';
import type { SearchScope } from '@/lib/search/search-criteria';
import { hasEffectiveOption } from '@/lib/search/search-filters';
import type { SearchResults } from '@/lib/search/search-results';
import { useSetting } from '@/lib/settings/use-setting';

import { AvailabilitySwitches } from './availability-switches';
import { FacetSection } from './facet-section';
import type { FilterControlProps } from './filter-control-props';
import { PriceRangeSection } from './price-range-section';

type FilterFormProps = FilterControlProps & { scope: SearchScope; results: SearchResults };

export function FilterForm({ scope, results, ...controlProps }: FilterFormProps): ReactNode {
  const labels = useI18n().t.search.filter;
  const arePricesHidden = useSetting('arePricesHidden');
  const { facets, totalCount } = results;
  const attributeSections = facets.attributes
    .map((attribute) => ({ title: attribute.name, options: listAttributeOptions(attribute) }))
    .filter(({ options }) => hasEffectiveOption(options, controlProps.filters, totalCount));

  return (
    <>
      <AvailabilitySwitches facets={facets} {...controlProps} />
      <FacetSection
        title={labels.manufacturer}
        options={listManufacturerOptions(facets.manufacturers)}
        {...controlProps}
      />
      {attributeSections.map((section) => (
        <FacetSection key={section.title} {...section} {...controlProps} />
      ))}
      {!arePricesHidden && <PriceRangeSection availableRange={facets.priceRange} {...controlProps} />}
      {scope.categoryId === undefined && (
        <FacetSection
          title={labels.category}
          options={listCategoryOptions(facets.categories)}
          {...controlProps}
        />
      )}
    </>
  );
}
