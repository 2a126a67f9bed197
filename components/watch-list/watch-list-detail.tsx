import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';
import { useRefetchOnFocus } from '@/lib/query/use-refetch-on-focus';
import type { WatchList } from '@/lib/watch-list/apply-edits';
import { useWatchList } from '@/lib/watch-list/use-watch-lists';

import { DetailScreen } from '../list/detail-screen';
import { ProductListSkeleton } from '../product/product-list-skeleton';
import { ListQueryContent } from '../state/list-query-content';
import { AddAllFooter } from './add-all-footer';
import { EditListSheet } from './edit-list-sheet';
import { RefusalNotice } from './refusal-notice';
import { WatchListActions } from './watch-list-actions';
import { WatchListItems } from './watch-list-items';

type WatchListDetailProps = { listId: string; isEmbedded?: boolean };

export function WatchListDetail({ listId, isEmbedded }: WatchListDetailProps): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const router = useRouter();
  const query = useWatchList(listId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [isEditing, setIsEditing] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  useRefetchOnFocus('watchList');
  const list = query.data;

  function closeDetail(): void {
    setIsClosing(true);
    if (!isEmbedded) router.dismissTo('/watch-lists');
  }

  function renderContent(loadedList: WatchList | null): ReactNode {
    if (loadedList) return <WatchListItems list={loadedList} pullToRefresh={pullToRefresh} />;
    if (isClosing) return null;
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t.watchList.deletedTitle}
        message={t.watchList.deletedMessage}
        action={isEmbedded ? undefined : { label: t.watchList.showAllLists, onPress: closeDetail }}
      />
    );
  }

  return (
    <DetailScreen
      title={list?.name ?? t.watchList.fallbackTitle}
      actions={list && <WatchListActions list={list} onEdit={() => setIsEditing(true)} />}
      query={query}
      isEmbedded={isEmbedded}
      footer={list && list.items.length > 0 && <AddAllFooter items={list.items} />}
    >
      {!isEmbedded && (
        <View style={{ paddingHorizontal: gutter }}>
          <RefusalNotice />
        </View>
      )}
      <ListQueryContent query={query} skeleton={<ProductListSkeleton />}>
        {renderContent}
      </ListQueryContent>
      {list && (
        <EditListSheet
          list={list}
          isOpen={isEditing}
          onClose={() => setIsEditing(false)}
          onDeleted={closeDetail}
        />
      )}
    </DetailScreen>
  );
}
