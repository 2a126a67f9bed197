import { useState, type ReactNode } from 'react';

import { ConfirmDialog, ListRow } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

export function SignOutRow(): ReactNode {
  const { session } = useAppServices();
  const { t } = useI18n();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmSignOut(): void {
    setIsDialogOpen(false);
    void session.signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t.account.signOut}
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t.account.signOutTitle}
        message={t.account.signOutMessage}
        confirmLabel={t.account.signOut}
        cancelLabel={t.common.cancel}
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
