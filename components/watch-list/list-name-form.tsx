import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column } from '@/design-system';
import { MAX_WATCH_LIST_NAME_LENGTH } from '@/domain/limits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import type { WatchListReference } from '@/lib/watch-list/watch-list-edit';

import { FormTextField } from '../form/form-text-field';
import { requireText } from '../form/require-text';

type ListNameFormProps = {
  /** The list to rename. Omit it for a new list. */
  list?: WatchListReference;
  submitLabel: string;
  onSubmit: (list: WatchListReference) => void;
};

export function ListNameForm({ list, submitLabel, onSubmit }: ListNameFormProps): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  // One id per form, so that a double tap creates one list.
  const [id] = useState(() => list?.id ?? device.createUuid());
  const { control, handleSubmit } = useForm({ defaultValues: { name: list?.name ?? '' } });
  const submitForm = handleSubmit(({ name }) => onSubmit({ id, name: name.trim() }));

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="name"
        rules={requireText(t.watchList.listNameRequired)}
        label={t.watchList.listName}
        placeholder={t.watchList.listNamePlaceholder}
        maxLength={MAX_WATCH_LIST_NAME_LENGTH}
        autoComplete="off"
        autoFocus={!list}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={submitLabel} onPress={() => void submitForm()} />
    </Column>
  );
}
