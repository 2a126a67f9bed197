import type { ReactNode } from 'react';

import { Sheet } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import type { WatchListReference } from '@/lib/watch-list/watch-list-edit';

import { ListNameForm } from './list-name-form';
import { useEditWatchList } from './use-edit-watch-list';

type CreateListSheetProps = { isOpen: boolean; onClose: () => void; onCreated: (listId: string) => void };

export function CreateListSheet({ isOpen, onClose, onCreated }: CreateListSheetProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const editWatchList = useEditWatchList();

  function createList(list: WatchListReference): void {
    if (!editWatchList({ type: 'createList', list })) return;
    device.playHaptic('success');
    onClose();
    onCreated(list.id);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t.watchList.newList} closeLabel={t.common.close}>
      <ListNameForm submitLabel={t.watchList.create} onSubmit={createList} />
    </Sheet>
  );
}
