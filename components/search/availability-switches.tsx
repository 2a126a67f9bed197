import type { ReactNode } from 'react';

import { ListGroup, SwitchRow } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useSelectedBranch } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';

import { formatProductCount } from '../catalog/format-product-count';
import type { FilterControlProps } from './filter-control-props';

type AvailabilitySwitchesProps = FilterControlProps & { facets: Schemas['SearchFacets'] };

export function AvailabilitySwitches({ facets, filters, onChange }: AvailabilitySwitchesProps): ReactNode {
  const i18n = useI18n();
  const labels = i18n.t.search.filter;
  const branch = useSelectedBranch();

  return (
    <ListGroup>
      <SwitchRow
        title={branch ? labels.inStockAtNamedBranch(branch.name) : labels.inStockAtBranch}
        subtitle={formatProductCount(facets.inStockAtBranchCount, i18n)}
        value={filters.inStockAtBranch}
        onValueChange={(inStockAtBranch) => onChange({ inStockAtBranch })}
      />
      <SwitchRow
        title={labels.deliverable}
        subtitle={formatProductCount(facets.deliverableCount, i18n)}
        value={filters.deliverable}
        onValueChange={(deliverable) => onChange({ deliverable })}
      />
    </ListGroup>
  );
}
