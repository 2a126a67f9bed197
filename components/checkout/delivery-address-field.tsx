import { useState, type ReactNode } from 'react';

import { IconTile, ListGroup, ListRow, Notice, RadioRow, Sheet } from '@/design-system';
import { formatAddress } from '@/lib/address/format-address';
import { useAddresses } from '@/lib/address/use-addresses';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useDeliveryAddress } from '@/lib/checkout/use-order-details';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

import { ListSkeleton } from '../list/list-skeleton';
import { NewAddressSheet } from './new-address-sheet';

export function DeliveryAddressField(): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const { data: addresses, error, refetch } = useAddresses();
  const selectedAddress = useDeliveryAddress();
  const [, setAddressId] = useDraftField('addressId');
  const [isListOpen, setIsListOpen] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);

  function selectAddress(addressId: string): void {
    device.playHaptic('selection');
    setAddressId(addressId);
    setIsListOpen(false);
    setIsFormOpen(false);
  }

  if (!addresses && error) {
    const retryAction = { label: t.common.retry, onPress: () => void refetch() };
    return <Notice tone="warning" message={t.checkout.addressesFailed} action={retryAction} />;
  }
  if (!addresses) return <ListSkeleton rowCount={2} lineCount={2} />;

  return (
    <>
      <ListGroup>
        {selectedAddress && (
          <ListRow
            leading={<IconTile icon="location-outline" size="small" />}
            title={selectedAddress.name}
            subtitle={formatAddress(selectedAddress)}
            aria-label={`${t.checkout.deliveryAddress}: ${selectedAddress.name}, ${formatAddress(selectedAddress)}`}
            hasChevron
            onPress={() => setIsListOpen(true)}
          />
        )}
        <ListRow
          leading={<IconTile icon="add" tone="neutral" size="small" />}
          title={t.checkout.addAddress}
          onPress={() => setIsFormOpen(true)}
        />
      </ListGroup>
      {!selectedAddress && <Notice message={t.checkout.addressRequired} />}
      <Sheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t.checkout.deliveryAddress}
        closeLabel={t.common.close}
      >
        <ListGroup role="radiogroup">
          {addresses.map((address) => (
            <RadioRow
              key={address.id}
              title={address.name}
              subtitle={formatAddress(address)}
              isSelected={address.id === selectedAddress?.id}
              onPress={() => selectAddress(address.id)}
            />
          ))}
        </ListGroup>
      </Sheet>
      <NewAddressSheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} onAdded={selectAddress} />
    </>
  );
}
