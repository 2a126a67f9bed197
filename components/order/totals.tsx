import type { ReactNode } from 'react';

import { ListGroup, ValueRow } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

type TotalsProps = { totalCents: number; surchargeCents?: number };

export function Totals({ totalCents, surchargeCents = 0 }: TotalsProps): ReactNode {
  const { t, formatMoney } = useI18n();
  return (
    <ListGroup>
      <ValueRow label={t.common.netTotal} value={formatMoney(totalCents)} isEmphasized />
      {surchargeCents > 0 && (
        <ValueRow label={t.order.includedSurcharge} value={formatMoney(surchargeCents)} />
      )}
    </ListGroup>
  );
}
