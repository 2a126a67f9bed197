import type { ReactNode } from 'react';

import { EmptyState, IconButton, Screen, ScreenTitle } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';
import type { WatchListSummary } from '@/lib/watch-list/apply-edits';
import type { OptimisticQuery } from '@/lib/watch-list/use-watch-lists';

import { GroupedFlashList } from '../list/grouped-flash-list';
import { ListSkeleton } from '../list/list-skeleton';
import { ConnectionBanner } from '../state/connection-banner';
import { QueryContent } from '../state/query-content';
import { RefusalNotice } from './refusal-notice';
import { WatchListRow } from './watch-list-row';

type WatchListOverviewProps = {
  query: OptimisticQuery<WatchListSummary[]>;
  selectedListId: string | undefined;
  onOpenList: (listId: string) => void;
  onCreateList: () => void;
};

function getListId(list: WatchListSummary): string {
  return list.id;
}

export function WatchListOverview({
  query,
  selectedListId,
  onOpenList,
  onCreateList,
}: WatchListOverviewProps): ReactNode {
  const { t } = useI18n();
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderRow(list: WatchListSummary): ReactNode {
    return <WatchListRow list={list} isSelected={list.id === selectedListId} onPress={onOpenList} />;
  }

  function renderLists(lists: WatchListSummary[]): ReactNode {
    if (lists.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t.watchList.emptyTitle}
          message={t.watchList.emptyMessage}
          action={{ label: t.watchList.createFirstList, onPress: onCreateList }}
        />
      );
    }
    return (
      <GroupedFlashList
        items={lists}
        getKey={getListId}
        renderRow={renderRow}
        selectedKey={selectedListId}
        pullToRefresh={pullToRefresh}
      />
    );
  }

  return (
    <Screen
      edges={['top']}
      isScrollable={!query.data?.length}
      {...pullToRefresh}
      header={
        <>
          <ScreenTitle title={t.watchList.title}>
            <IconButton icon="add" variant="tonal" label={t.watchList.newList} onPress={onCreateList} />
          </ScreenTitle>
          <ConnectionBanner query={query} />
          <RefusalNotice />
        </>
      }
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} lineCount={4} />}>
        {renderLists}
      </QueryContent>
    </Screen>
  );
}
