import type { IconName, StatusTone } from '@/design-system';
import type { RowGroup } from '@/lib/quick-order/review-row';

export const GROUP_APPEARANCES: Record<RowGroup, { icon: IconName; tone: StatusTone }> = {
  ready: { icon: 'checkmark-circle', tone: 'success' },
  toConfirm: { icon: 'help-circle', tone: 'warning' },
  notFound: { icon: 'alert-circle', tone: 'error' },
};
