import { useState, type ReactNode } from 'react';

import { Button, ConfirmDialog, Sheet } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import type { WatchListReference } from '@/lib/watch-list/watch-list-edit';

import { ListNameForm } from './list-name-form';
import { useEditWatchList } from './use-edit-watch-list';

type EditListSheetProps = {
  list: WatchListReference;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
};

export function EditListSheet({ list, isOpen, onClose, onDeleted }: EditListSheetProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const editWatchList = useEditWatchList();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function renameList(renamedList: WatchListReference): void {
    if (renamedList.name === list.name || editWatchList({ type: 'renameList', list: renamedList })) onClose();
  }

  function requestDeletion(): void {
    onClose();
    setIsConfirmingDeletion(true);
  }

  function deleteList(): void {
    setIsConfirmingDeletion(false);
    if (!editWatchList({ type: 'deleteList', list })) return;
    device.playHaptic('success');
    onDeleted();
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t.watchList.editList} closeLabel={t.common.close}>
        <ListNameForm list={list} submitLabel={t.common.save} onSubmit={renameList} />
        <Button
          label={t.watchList.deleteList}
          icon="trash-outline"
          variant="destructive"
          onPress={requestDeletion}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        isDestructive
        title={t.watchList.deleteTitle(list.name)}
        message={t.watchList.deleteMessage}
        confirmLabel={t.watchList.delete}
        cancelLabel={t.common.cancel}
        onConfirm={deleteList}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
