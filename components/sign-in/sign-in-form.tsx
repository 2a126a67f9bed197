import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Notice } from '@/design-system';
import { MAX_PASSWORD_LENGTH } from '@/domain/limits';
import { isConnectionError } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/api-types';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';
import { useAccountState } from '@/lib/session/use-session';

import { FormTextField } from '../form/form-text-field';
import { requireText } from '../form/require-text';

type Credentials = Schemas['LoginRequest'];

export function SignInForm(): ReactNode {
  const { device, session } = useAppServices();
  const { t } = useI18n();
  const lastLogin = useAccountState('lastLogin');
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    defaultValues: { customerNumber: '', username: '', password: '', ...lastLogin },
  });
  const signIn = useMutation({
    mutationFn: ({ customerNumber, username, password }: Credentials) =>
      session.signIn({ customerNumber: customerNumber.trim(), username: username.trim(), password }),
    onError: () => device.playHaptic('error'),
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="customerNumber"
        rules={requireText(t.signIn.customerNumberRequired)}
        label={t.signIn.customerNumber}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <FormTextField
        control={control}
        name="username"
        rules={requireText(t.signIn.usernameRequired)}
        label={t.signIn.username}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        rules={{ required: t.signIn.passwordRequired }}
        label={t.signIn.password}
        secure={t.signIn.passwordToggle}
        maxLength={MAX_PASSWORD_LENGTH}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {signIn.error && (
        <Notice
          tone="error"
          message={isConnectionError(signIn.error) ? t.signIn.unreachable : getErrorMessage(signIn.error, t)}
        />
      )}
      <Button label={t.signIn.submit} isBusy={signIn.isPending} onPress={() => void submitForm()} />
    </Column>
  );
}
