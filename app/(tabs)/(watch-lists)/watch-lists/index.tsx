import { useState, type ReactNode } from 'react';

import { useDetailSelection } from '@/components/list/use-detail-selection';
import { CreateListSheet } from '@/components/watch-list/create-list-sheet';
import { WatchListDetail } from '@/components/watch-list/watch-list-detail';
import { WatchListOverview } from '@/components/watch-list/watch-list-overview';
import { SplitView } from '@/design-system';
import { useRefetchOnFocus } from '@/lib/query/use-refetch-on-focus';
import { useWatchLists } from '@/lib/watch-list/use-watch-lists';

export default function WatchListsScreen(): ReactNode {
  const query = useWatchLists();
  const { selectedId, openDetail } = useDetailSelection(query.data, '/watch-lists/[id]');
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
      {query.data?.length ? (
        <SplitView
          list={overview}
          detail={selectedId && <WatchListDetail key={selectedId} listId={selectedId} isEmbedded />}
        />
      ) : (
        overview
      )}
      <CreateListSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onCreated={openDetail} />
    </>
  );
}
