import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Chip, ChipGroup, Column, EmptyState, IconTile, Row, Text, type Action } from '@/design-system';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import { isScoped, type SearchCriteria } from '@/lib/search/search-criteria';
import { countActiveFilters } from '@/lib/search/search-filters';

import { useBrowseAction } from '../catalog/use-browse-action';

type NoResultsProps = {
  criteria: SearchCriteria;
  onRemoveFilters: () => void;
  /** Leaves room for partial matches below. */
  isCompact?: boolean;
};

type Suggestion = { message: string; action?: Action };

function getSuggestion({ criteria, onRemoveFilters }: NoResultsProps, t: Dictionary): Suggestion {
  if (countActiveFilters(criteria.filters) > 0) {
    return {
      message: t.search.noResultsWithFiltersHint,
      action: { label: t.search.removeFilters, onPress: onRemoveFilters },
    };
  }
  if (isScoped(criteria.scope)) {
    return {
      message: t.search.noResultsInScopeHint,
      action: {
        label: t.search.searchWholeRange,
        onPress: () => router.push({ pathname: '/search', params: { q: criteria.text } }),
      },
    };
  }
  return { message: t.search.noResultsHint };
}

export function NoResults(props: NoResultsProps): ReactNode {
  const { t } = useI18n();
  const browseAction = useBrowseAction();
  const { message, action } = getSuggestion(props, t);

  if (!props.isCompact) {
    return (
      <EmptyState
        icon="search-outline"
        title={t.search.noResults}
        message={message}
        action={action ?? browseAction}
        secondaryAction={action && browseAction}
      />
    );
  }
  return (
    <Card gap="sm" padding="md">
      <Row align="start" gap="md">
        <IconTile icon="search-outline" />
        <Column flex={1} gap="xxs">
          <Text role="heading" variant="heading">
            {t.search.noResults}
          </Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </Column>
      </Row>
      <ChipGroup>
        {action && <Chip {...action} />}
        <Chip {...browseAction} />
      </ChipGroup>
    </Card>
  );
}
