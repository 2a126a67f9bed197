import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ScrollableContent, spacing } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PullToRefresh } from '@/lib/query/use-pull-to-refresh';
import type { WatchList } from '@/lib/watch-list/apply-edits';
import { useIsWaitingToSync } from '@/lib/watch-list/use-is-waiting-to-sync';
import type { WatchListItem } from '@/lib/watch-list/watch-list-edit';

import { GroupedFlashList } from '../list/grouped-flash-list';
import { KeyboardAwareListScrollView } from '../list/keyboard-aware-list-scroll-view';
import { ListStatus } from './list-status';
import { WatchListItemRow } from './watch-list-item-row';

function getItemKey(item: WatchListItem): string {
  return item.articleNumber;
}

type WatchListItemsProps = { list: WatchList; pullToRefresh: PullToRefresh };

export function WatchListItems({ list, pullToRefresh }: WatchListItemsProps): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const { id, name, items } = list;
  const isWaitingToSync = useIsWaitingToSync(id);

  function renderRow(item: WatchListItem): ReactNode {
    return (
      <WatchListItemRow
        key={item.articleNumber}
        listId={id}
        listName={name}
        index={items.indexOf(item)}
        {...item}
      />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollableContent>
        <EmptyState
          icon="bookmark-outline"
          title={t.watchList.emptyListTitle}
          message={t.watchList.emptyListMessage}
          action={{ label: t.watchList.findProducts, onPress: () => router.push('/search') }}
        />
      </ScrollableContent>
    );
  }
  return (
    <GroupedFlashList
      items={items}
      getKey={getItemKey}
      renderRow={renderRow}
      pullToRefresh={pullToRefresh}
      ListHeaderComponent={
        <View style={styles.status}>
          <ListStatus itemCount={items.length} isWaitingToSync={isWaitingToSync} />
        </View>
      }
      renderScrollComponent={KeyboardAwareListScrollView}
    />
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: spacing.sm },
});
