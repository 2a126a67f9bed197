import type { ReactNode } from 'react';

import { SegmentedControl } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useSelectedBranch } from '@/lib/branch/use-branches';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

export function FulfilmentSwitch(): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const branch = useSelectedBranch();
  const [fulfilment, setFulfilment] = useDraftField('fulfilment');

  function selectFulfilment(value: Schemas['Fulfilment']): void {
    device.playHaptic('selection');
    setFulfilment(value);
  }

  return (
    <SegmentedControl
      label={t.cart.fulfilment}
      options={[
        { value: 'delivery', label: t.cart.delivery },
        { value: 'pickup', label: branch ? t.cart.pickupIn(branch.name) : t.cart.pickup },
      ]}
      value={fulfilment}
      onChange={selectFulfilment}
    />
  );
}
