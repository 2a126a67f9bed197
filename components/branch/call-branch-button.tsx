import type { ReactNode } from 'react';

import { IconButton } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';

import { useCallBranch } from './use-call-branch';

export function CallBranchButton({ branch }: { branch: Schemas['Branch'] }): ReactNode {
  const { t } = useI18n();
  const callBranch = useCallBranch();
  const { name, phone } = branch;

  if (!phone) return null;
  return (
    <IconButton
      icon="call"
      label={t.productDetail.callBranch(name)}
      variant="tonal"
      size="small"
      onPress={() => callBranch(phone)}
    />
  );
}
