import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Notice, Row, Sheet } from '@/design-system';
import { MAX_ADDRESS_FIELD_LENGTH, MAX_POSTCODE_LENGTH } from '@/domain/limits';
import { useAddAddress } from '@/lib/address/use-addresses';
import type { Schemas } from '@/lib/api/api-types';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';

import { FormTextField } from '../form/form-text-field';
import { requireText } from '../form/require-text';

const EMPTY_ADDRESS: Schemas['AddressInput'] = { name: '', street: '', postcode: '', city: '' };

type NewAddressSheetProps = { isOpen: boolean; onClose: () => void; onAdded: (addressId: string) => void };

/** Keeps the typed text when it is closed without saving. */
export function NewAddressSheet({ isOpen, onClose, onAdded }: NewAddressSheetProps): ReactNode {
  const { t } = useI18n();
  const texts = t.checkout.addressForm;
  const addAddress = useAddAddress();
  const { control, handleSubmit, reset, setFocus } = useForm({ defaultValues: EMPTY_ADDRESS });
  const fieldProps = {
    control,
    maxLength: MAX_ADDRESS_FIELD_LENGTH,
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  function completeForm(address: Schemas['Address']): void {
    reset();
    onAdded(address.id);
  }

  const submitForm = handleSubmit((address) => addAddress.mutate(address, { onSuccess: completeForm }));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={texts.title}
      closeLabel={t.common.close}
      footer={
        <>
          {addAddress.error && <Notice tone="error" message={getErrorMessage(addAddress.error, t)} />}
          <Button label={texts.submit} isBusy={addAddress.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      <FormTextField
        {...fieldProps}
        name="name"
        rules={requireText(texts.nameRequired)}
        label={texts.name}
        onSubmitEditing={() => setFocus('street')}
      />
      <FormTextField
        {...fieldProps}
        name="street"
        rules={requireText(texts.streetRequired)}
        label={texts.street}
        autoComplete="street-address"
        onSubmitEditing={() => setFocus('postcode')}
      />
      <Row align="start" gap="md">
        <Column flex={1}>
          <FormTextField
            {...fieldProps}
            name="postcode"
            rules={requireText(texts.postcodeRequired)}
            label={texts.postcode}
            maxLength={MAX_POSTCODE_LENGTH}
            autoComplete="postal-code"
            keyboardType="numbers-and-punctuation"
            onSubmitEditing={() => setFocus('city')}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            {...fieldProps}
            name="city"
            rules={requireText(texts.cityRequired)}
            label={texts.city}
            autoComplete="postal-address-locality"
            textContentType="addressCity"
            enterKeyHint="done"
            onSubmitEditing={() => void submitForm()}
          />
        </Column>
      </Row>
    </Sheet>
  );
}
