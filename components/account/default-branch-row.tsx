import { useState, type ReactNode } from 'react';

import { ListRow, useToast } from '@/design-system';
import { useBranch } from '@/lib/branch/use-branches';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUpdateUser } from '@/lib/user/use-update-user';
import { useUser } from '@/lib/user/use-user';

import { BranchSheet } from '../branch/branch-sheet';

export function DefaultBranchRow(): ReactNode {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { defaultBranchId } = useUser();
  const defaultBranch = useBranch(defaultBranchId);
  const updateUser = useUpdateUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveDefaultBranch(branchId: string): void {
    updateUser.mutate(
      { defaultBranchId: branchId },
      { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error, t) }) },
    );
  }

  return (
    <>
      <ListRow
        icon="storefront-outline"
        title={t.account.defaultBranch}
        value={defaultBranch?.name}
        hasChevron
        isBusy={updateUser.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <BranchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedBranchId={defaultBranchId}
        onSelect={saveDefaultBranch}
      />
    </>
  );
}
