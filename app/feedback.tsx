import { Stack, useRouter } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DiscardMessageDialog } from '@/components/feedback/discard-message-dialog';
import { FormTextField } from '@/components/form/form-text-field';
import { Button, EmptyState, IconButton, Notice, Screen, SegmentedControl, Text } from '@/design-system';
import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@/domain/limits';
import { useSendFeedback, type FeedbackInput } from '@/lib/feedback/use-send-feedback';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useSessionState } from '@/lib/session/use-session';

const CATEGORIES = ['idea', 'bug', 'other'] as const;

export default function FeedbackScreen(): ReactNode {
  const { t, formatNumber } = useI18n();
  const router = useRouter();
  const isSignedIn = useSessionState('status') === 'signedIn';
  // Nothing lies below this screen after a deep link, or once the session has ended behind it.
  const canGoBack = useNavigationState((state) => state.index > 0);
  const sendFeedback = useSendFeedback();
  const { control, handleSubmit, setValue } = useForm<FeedbackInput>({
    defaultValues: { category: 'idea', message: '' },
  });
  const [category, message] = useWatch({ control, name: ['category', 'message'] });
  const messageLength = message.trim().length;
  const submitForm = handleSubmit((input) => sendFeedback.mutate(input));

  function validateMessage(text: string): true | string {
    const { length } = text.trim();
    if (length < MIN_FEEDBACK_LENGTH) return t.feedback.tooShort(MIN_FEEDBACK_LENGTH);
    return length <= MAX_FEEDBACK_LENGTH || t.feedback.tooLong(formatNumber(MAX_FEEDBACK_LENGTH));
  }

  function closeScreen(): void {
    if (canGoBack) router.back();
    else router.replace(isSignedIn ? '/' : '/sign-in');
  }

  function renderCloseButton(): ReactNode {
    return <IconButton icon="close" label={t.common.close} onPress={closeScreen} />;
  }

  const header = (
    <Stack.Screen
      options={{ title: t.feedback.title, headerLeft: canGoBack ? undefined : renderCloseButton }}
    />
  );

  if (sendFeedback.isSuccess) {
    return (
      <Screen edges={['bottom']} isScrollable>
        {header}
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t.feedback.thankYouTitle}
          message={t.feedback.thankYouMessage}
          action={{ label: t.common.done, onPress: closeScreen }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      edges={['bottom']}
      width="form"
      gap="lg"
      isScrollable
      footer={
        <>
          {sendFeedback.error && <Notice tone="error" message={getErrorMessage(sendFeedback.error, t)} />}
          <Button label={t.feedback.send} isBusy={sendFeedback.isPending} onPress={() => void submitForm()} />
        </>
      }
    >
      {header}
      <Text variant="title">{t.feedback.introduction}</Text>
      <SegmentedControl
        label={t.feedback.category}
        options={CATEGORIES.map((value) => ({ value, label: t.feedback.categories[value] }))}
        value={category}
        onChange={(value) => setValue('category', value)}
      />
      <FormTextField
        control={control}
        name="message"
        rules={{ validate: validateMessage }}
        label={t.feedback.message}
        counter={`${formatNumber(messageLength)} / ${formatNumber(MAX_FEEDBACK_LENGTH)}`}
        multiline
      />
      <DiscardMessageDialog hasUnsentMessage={messageLength > 0} />
    </Screen>
  );
}
