import type { Action } from '@/design-system';
import { useSelectedBranch } from '@/lib/branch/use-branches';
import { useI18n } from '@/lib/i18n/i18n-context';

import { useCallBranch } from './use-call-branch';

/** Returns the action that calls the selected branch, or undefined if its phone number is unknown. */
export function useCallBranchAction(): Action | undefined {
  const { t } = useI18n();
  const branch = useSelectedBranch();
  const callBranch = useCallBranch();
  const phone = branch?.phone;

  return phone
    ? { label: t.productDetail.callBranch(branch.name), onPress: () => callBranch(phone) }
    : undefined;
}
