import type { ReactNode } from 'react';

import { Column, Icon, ListGroup, Row, Sheet, Text, Touchable, useLayout } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useBranches, useSelectedBranchId } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { CallBranchButton } from '../branch/call-branch-button';
import { ListSkeleton } from '../list/list-skeleton';
import { QueryContent } from '../state/query-content';
import { QuantityBadge } from './quantity-badge';

type BranchStockSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  unit: string;
  stocks: Schemas['StockInfo'][];
  /** Says why `stocks` is not live. */
  notice: ReactNode;
};

export function BranchStockSheet({
  isOpen,
  onClose,
  unit,
  stocks,
  notice,
}: BranchStockSheetProps): ReactNode {
  const { branchStore, device } = useUserServices();
  const { t } = useI18n();
  const branchesQuery = useBranches();

  function selectBranch(selectedBranchId: string): void {
    device.playHaptic('selection');
    branchStore.setState({ selectedBranchId });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t.productDetail.branchStockTitle}
      closeLabel={t.common.close}
    >
      <Text tone="secondary">{t.productDetail.branchStockHint}</Text>
      {notice}
      <QueryContent query={branchesQuery} skeleton={<ListSkeleton rowCount={4} lineCount={2} />}>
        {(branches) => (
          <ListGroup role="radiogroup">
            {branches.map((branch) => (
              <BranchRow key={branch.id} branch={branch} onSelect={() => selectBranch(branch.id)}>
                <QuantityBadge
                  qty={stocks.find((stock) => stock.branchId === branch.id)?.branchQty}
                  unit={unit}
                />
              </BranchRow>
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}

type BranchRowProps = { branch: Schemas['Branch']; onSelect: () => void; children: ReactNode };

function BranchRow({ branch, onSelect, children }: BranchRowProps): ReactNode {
  const isSelected = useSelectedBranchId() === branch.id;
  const { isCompact } = useLayout();
  const { name, openingHours } = branch;
  const Container = isCompact ? Column : Row;

  return (
    <Row gap="sm" paddingHorizontal="md">
      <Touchable role="radio" aria-checked={isSelected} flex={1} onPress={onSelect}>
        <Row gap="md" paddingVertical="md">
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size="lg"
            tone={isSelected ? 'accent' : 'secondary'}
          />
          <Container flex={1} justify="between" gap="xs">
            <Column flex={isCompact ? undefined : 1}>
              <Text weight="medium">{name}</Text>
              <Text variant="caption" tone="secondary">
                {openingHours}
              </Text>
            </Column>
            {children}
          </Container>
        </Row>
      </Touchable>
      <CallBranchButton branch={branch} />
    </Row>
  );
}
