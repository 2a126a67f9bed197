import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState, ListGroup, ListRow, Section } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { addRecentSearch, clearRecentSearches } from '@/lib/search/recent-search-store';
import { useUserServices } from '@/lib/services/services-context';

import { useBrowseAction } from '../catalog/use-browse-action';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useI18n();
  const { recentSearchStore } = useUserServices();
  const queries = useStore(recentSearchStore, (state) => state.queries);
  const browseAction = useBrowseAction();

  function repeatSearch(query: string): void {
    Keyboard.dismiss();
    addRecentSearch(recentSearchStore, query);
    onSelect(query);
  }

  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t.search.startTitle}
        message={t.search.startMessage}
        action={browseAction}
      />
    );
  }
  return (
    <Section
      title={t.search.recentSearches}
      action={{
        label: t.search.clear,
        'aria-label': t.search.clearRecentSearches,
        onPress: () => clearRecentSearches(recentSearchStore),
      }}
    >
      <ListGroup>
        {queries.map((query) => (
          <ListRow key={query} icon="time-outline" title={query} onPress={() => repeatSearch(query)} />
        ))}
      </ListGroup>
    </Section>
  );
}
