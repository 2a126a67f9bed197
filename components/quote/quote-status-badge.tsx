import type { ReactNode } from 'react';

import { Badge, type IconName, type StatusTone } from '@/design-system';
import type { QuoteStatus } from '@/domain/quote-status';
import { useI18n } from '@/lib/i18n/i18n-context';

const QUOTE_STATUS_STYLES: Record<QuoteStatus, { tone: StatusTone; icon: IconName }> = {
  open: { tone: 'accent', icon: 'pricetag' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'warning', icon: 'time' },
};

export function QuoteStatusBadge({ status }: { status: QuoteStatus }): ReactNode {
  const { t } = useI18n();
  return <Badge label={t.quote.statuses[status]} {...QUOTE_STATUS_STYLES[status]} />;
}
