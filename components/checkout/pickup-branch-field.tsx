import { useState, type ReactNode } from 'react';

import { IconTile, ListGroup, ListRow } from '@/design-system';
import { formatBranchDetails } from '@/lib/branch/format-branch-details';
import { useBranch, useSelectedBranchId } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { BranchSheet } from '../branch/branch-sheet';

/** The pickup branch is the app's selected branch, so every screen shows stock for it. */
export function PickupBranchField(): ReactNode {
  const { branchStore } = useUserServices();
  const { t } = useI18n();
  const branchId = useSelectedBranchId();
  const branch = useBranch(branchId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="storefront-outline" size="small" />}
          title={branch?.name ?? t.checkout.pickupBranch}
          subtitle={branch && formatBranchDetails(branch)}
          accessibilityHint={t.common.chooseBranch}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <BranchSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        selectedBranchId={branchId}
        onSelect={(selectedBranchId) => branchStore.setState({ selectedBranchId })}
      />
    </>
  );
}
