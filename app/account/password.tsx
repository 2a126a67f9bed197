import { useMutation } from '@tanstack/react-query';
import { Stack, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/form/form-text-field';
import { Button, Notice, Screen, useToast } from '@/design-system';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { getErrorBody } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/api-types';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

type PasswordChange = Schemas['PasswordChange'];

export default function PasswordScreen(): ReactNode {
  const { api } = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const { showToast } = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const changePassword = useMutation({
    mutationFn: (body: PasswordChange) => api.put('/me/password', { body }),
    onSuccess: () => showToast({ tone: 'success', message: t.account.password.changed }),
    onError: (error) => {
      const fieldName = getErrorBody(error)?.code === 'INCORRECT_PASSWORD' ? 'currentPassword' : 'root';
      setError(fieldName, { message: getErrorMessage(error, t) });
    },
  });
  const submitForm = handleSubmit((values) =>
    changePassword.mutate(values, { onSuccess: () => router.dismissTo('/account') }),
  );
  const lengthRule = t.account.password.lengthRule(MIN_PASSWORD_LENGTH);
  const requestError = formState.errors.root?.message;

  return (
    <Screen
      edges={['bottom']}
      width="form"
      gap="lg"
      isScrollable
      footer={
        <>
          {requestError && <Notice tone="error" message={requestError} />}
          <Button
            label={t.account.changePassword}
            isBusy={changePassword.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Stack.Screen options={{ title: t.account.changePassword }} />
      <FormTextField
        control={control}
        name="currentPassword"
        rules={{ required: t.signIn.passwordRequired }}
        label={t.account.password.current}
        secure={t.signIn.passwordToggle}
        maxLength={MAX_PASSWORD_LENGTH}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        rules={{ validate: (value) => value.length >= MIN_PASSWORD_LENGTH || lengthRule }}
        label={t.account.password.next}
        hint={lengthRule}
        secure={t.signIn.passwordToggle}
        maxLength={MAX_PASSWORD_LENGTH}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice message={t.account.password.otherDevices} />
    </Screen>
  );
}
