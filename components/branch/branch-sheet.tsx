import type { ReactNode } from 'react';

import { ListGroup, RadioRow, Sheet } from '@/design-system';
import { formatBranchDetails } from '@/lib/branch/format-branch-details';
import { useBranches } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

import { ListSkeleton } from '../list/list-skeleton';
import { QueryContent } from '../state/query-content';

type BranchSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  selectedBranchId: string;
  onSelect: (branchId: string) => void;
};

export function BranchSheet({ isOpen, onClose, selectedBranchId, onSelect }: BranchSheetProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const branchesQuery = useBranches();

  function selectBranch(branchId: string): void {
    device.playHaptic('selection');
    onSelect(branchId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t.common.chooseBranch} closeLabel={t.common.close}>
      <QueryContent query={branchesQuery} skeleton={<ListSkeleton rowCount={4} lineCount={3} />}>
        {(branches) => (
          <ListGroup role="radiogroup">
            {branches.map((branch) => (
              <RadioRow
                key={branch.id}
                title={branch.name}
                subtitle={formatBranchDetails(branch)}
                isSelected={branch.id === selectedBranchId}
                onPress={() => selectBranch(branch.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}
