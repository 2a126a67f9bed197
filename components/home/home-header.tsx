import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Icon, IconButton, Row, Text, Touchable, useLayout } from '@/design-system';
import { useSelectedBranch, useSelectedBranchId } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { BranchSheet } from '../branch/branch-sheet';
import { SearchLauncher } from '../search/search-launcher';

export function HomeHeader(): ReactNode {
  const { branchStore } = useUserServices();
  const { t } = useI18n();
  const { isLargeText } = useLayout();
  const router = useRouter();
  const branchId = useSelectedBranchId();
  const branch = useSelectedBranch();
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);

  return (
    <>
      <Row gap="md">
        <Touchable
          aria-label={branch ? t.home.changeBranch(branch.name) : t.common.chooseBranch}
          flex={1}
          onPress={() => setIsBranchSheetOpen(true)}
        >
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {branch && !isLargeText ? `${t.home.yourBranch} · ${branch.openingHours}` : t.home.yourBranch}
          </Text>
          <Row gap="xs">
            <Text variant="title" numberOfLines={1}>
              {branch?.name ?? '…'}
            </Text>
            <Icon name="chevron-down" size="sm" tone="accent" />
          </Row>
        </Touchable>
        <IconButton
          icon="person"
          label={t.account.title}
          variant="tonal"
          size="small"
          onPress={() => router.push('/account')}
        />
      </Row>
      <SearchLauncher />
      <BranchSheet
        isOpen={isBranchSheetOpen}
        onClose={() => setIsBranchSheetOpen(false)}
        selectedBranchId={branchId}
        onSelect={(selectedBranchId) => branchStore.setState({ selectedBranchId })}
      />
    </>
  );
}
