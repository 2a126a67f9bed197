import type { ReactNode } from 'react';

import { useDraftField } from '@/lib/checkout/use-draft-field';

import { FulfilmentSwitch } from '../cart/fulfilment-switch';
import { DeliveryAddressField } from './delivery-address-field';
import { PickupBranchField } from './pickup-branch-field';

export function DestinationFields(): ReactNode {
  const [fulfilment] = useDraftField('fulfilment');
  return (
    <>
      <FulfilmentSwitch />
      {fulfilment === 'pickup' ? <PickupBranchField /> : <DeliveryAddressField />}
    </>
  );
}
