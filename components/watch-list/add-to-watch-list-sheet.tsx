import type { ReactNode } from 'react';

import { Sheet, useToast } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { prepareItems } from '@/lib/watch-list/prepare-items';
import type { WatchListItem, WatchListReference } from '@/lib/watch-list/watch-list-edit';

import { useEditWatchList } from './use-edit-watch-list';
import { WatchListPicker } from './watch-list-picker';

type AddToWatchListSheetProps = { isOpen: boolean; onClose: () => void; items: WatchListItem[] };

/** Adds items to an existing or a new list. */
export function AddToWatchListSheet({ isOpen, onClose, items }: AddToWatchListSheetProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const { showToast } = useToast();
  const editWatchList = useEditWatchList();
  const articleNumbers = new Set(items.map((item) => item.articleNumber));

  function describeAddition(listName: string): string {
    if (articleNumbers.size === 1) return t.watchList.addedToList(listName);
    return t.watchList.itemsAddedToList(t.common.itemCount(articleNumbers.size), listName);
  }

  function addToList(list: WatchListReference): void {
    if (!editWatchList({ type: 'setItems', list, items: prepareItems(items) })) return;
    device.playHaptic('success');
    showToast({ tone: 'success', message: describeAddition(list.name) });
    onClose();
  }

  function addToNewList(list: WatchListReference): void {
    if (editWatchList({ type: 'createList', list })) addToList(list);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t.watchList.addToList} closeLabel={t.common.close}>
      <WatchListPicker articleNumbers={articleNumbers} onSelect={addToList} onCreate={addToNewList} />
    </Sheet>
  );
}
