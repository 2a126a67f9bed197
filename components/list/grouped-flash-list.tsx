import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupItem, RefreshControl, spacing, useContentPadding } from '@/design-system';
import type { PullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { NextPageFooter, type InfiniteQuery } from './next-page-footer';

const KEEP_SCROLL_OFFSET = { disabled: true };

type GroupedFlashListProps<Item> = Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'renderScrollComponent' | 'testID'
> & {
  /** `cards` gives every row a card of its own. */
  variant?: 'rows' | 'cards';
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Returns a header if a new group starts with `item`, otherwise null. */
  renderGroupHeader?: (item: Item, previousItem: Item | undefined) => ReactNode;
  /** The row whose detail is open beside the list. */
  selectedKey?: string;
  pullToRefresh?: PullToRefresh;
  /** Its next page is fetched when the end of the list comes near. */
  infiniteQuery?: InfiniteQuery;
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualized list that looks like one `ListGroup`, inside the screen's gutter. */
export function GroupedFlashList<Item>({
  variant = 'rows',
  items,
  getKey,
  renderRow,
  renderGroupHeader,
  selectedKey,
  pullToRefresh,
  infiniteQuery,
  ListFooterComponent,
  ...listProps
}: GroupedFlashListProps<Item>): ReactNode {
  const contentPadding = useContentPadding();

  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item, index }) => {
      const isCard = variant === 'cards';
      const nextItem = items[index + 1];
      const groupHeader = renderGroupHeader?.(item, items[index - 1]);
      return (
        <View style={isCard && index > 0 && styles.card}>
          {groupHeader}
          <ListGroupItem
            isFirst={isCard || index === 0 || Boolean(groupHeader)}
            isLast={isCard || nextItem === undefined || Boolean(renderGroupHeader?.(nextItem, item))}
            isSelected={getKey(item) === selectedKey}
          >
            {renderRow(item)}
          </ListGroupItem>
        </View>
      );
    },
    [getKey, items, renderGroupHeader, renderRow, selectedKey, variant],
  );

  function fetchNextPage(): void {
    if (infiniteQuery?.hasNextPage && !infiniteQuery.isFetchingNextPage) void infiniteQuery.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={ListFooterComponent ?? (infiniteQuery && <NextPageFooter query={infiniteQuery} />)}
      refreshControl={
        pullToRefresh && (
          <RefreshControl refreshing={pullToRefresh.isRefreshing} onRefresh={pullToRefresh.onRefresh} />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md } });
