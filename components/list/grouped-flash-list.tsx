import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';

import { ListGroupItem, RefreshControl, useContentPadding } from '@/design-system';
import type { PullToRefresh } from '@/lib/query/use-pull-to-refresh';

const KEEP_SCROLL_OFFSET = { disabled: true };

type GroupedFlashListProps<Item> = Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached' | 'renderScrollComponent' | 'testID'
> & {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** The row whose detail is open beside the list. */
  selectedKey?: string;
  pullToRefresh?: PullToRefresh;
};

/** A virtualized list that looks like one `ListGroup`, inside the screen's gutter. */
export function GroupedFlashList<Item>({
  items,
  getKey,
  renderRow,
  selectedKey,
  pullToRefresh,
  ...listProps
}: GroupedFlashListProps<Item>): ReactNode {
  const contentPadding = useContentPadding();
  const lastIndex = items.length - 1;

  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item, index }) => (
      <ListGroupItem
        isFirst={index === 0}
        isLast={index === lastIndex}
        isSelected={getKey(item) === selectedKey}
      >
        {renderRow(item)}
      </ListGroupItem>
    ),
    [getKey, lastIndex, renderRow, selectedKey],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      onEndReachedThreshold={1}
      refreshControl={
        pullToRefresh && (
          <RefreshControl refreshing={pullToRefresh.isRefreshing} onRefresh={pullToRefresh.onRefresh} />
        )
      }
      {...listProps}
    />
  );
}
