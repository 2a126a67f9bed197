import { useState, type ReactNode } from 'react';

import { useDetailSelection } from '@/components/list/use-detail-selection';
import { CreateListSheet } from '@/components/watch-list/create-list-sheet';
import { WatchListDetail } from '@/components/watch-list/watch-list-detail';
import { WatchListOverview } from '@/components/watch-list/watch-list-overview';
import { SplitView } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useRefetchOnFocus } from '@/lib/query/use-refetch-on-focus';
import { useWatchLists } from '@/lib/watch-list/use-watch-lists';

export default function WatchListsScreen(): ReactNode {
  const { t } = useI18n();
  const query = useWatchLists();
  const { selectedId, openDetail } = useDetailSelection(
    '/watch-lists',
    query.data?.map((list) => list.id),
  );
  const [isCreating, setIsCreating] = useState(false);
  useRefetchOnFocus('watchLists');

  const overview = (
    <WatchListOverview
      query={query}
      selectedListId={selectedId}
      onOpenList={openDetail}
      onCreateList={() => setIsCreating(true)}
    />
  );

  return (
    <>
      <SplitView
        placeholder={{ icon: 'bookmark-outline', message: t.watchList.noSelection }}
        list={overview}
        detail={selectedId && <WatchListDetail key={selectedId} listId={selectedId} isEmbedded />}
      />

      <CreateListSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onCreated={openDetail} />
    </>
  );
}
