import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Row, type Action } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Scanner } from '@/lib/scanner/use-scanner';

import { FormTextField } from '../form/form-text-field';
import { requireText } from '../form/require-text';

type CodeEntryFormProps = {
  scanner: Scanner;
  autoFocus: boolean;
  secondaryAction: Action;
  onFocus: () => void;
};

export function CodeEntryForm({
  scanner,
  autoFocus,
  secondaryAction,
  onFocus,
}: CodeEntryFormProps): ReactNode {
  const { t } = useI18n();
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });

  // A refused code stays in the field, so that the user can correct it.
  const submitForm = handleSubmit(async ({ code }) => {
    const { outcome } = await scanner.submitCode(code);
    if (outcome === 'added' || outcome === 'pending' || outcome === 'ambiguous') reset();
  });

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="code"
        rules={requireText(t.scanner.codeRequired)}
        label={t.scanner.codeLabel}
        placeholder={t.scanner.codePlaceholder}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="search"
        onFocus={onFocus}
        onSubmitEditing={() => void submitForm()}
      />
      <Row wrap gap="sm">
        <Button flex={1} variant="tonal" {...secondaryAction} />
        <Button
          flex={1}
          label={t.scanner.submitCode[scanner.mode]}
          isBusy={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </Row>
    </Column>
  );
}
