import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/design-system';
import { getErrorBody, isConnectionError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';

type ErrorStateProps = { error: unknown; onRetry: () => void };

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useI18n();
  const content = { message: getErrorMessage(error, t), action: { label: t.common.retry, onPress: onRetry } };

  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t.errors.noConnectionTitle}
        {...content}
      />
    );
  }
  if (getErrorBody(error)?.code === 'NOT_FOUND') {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t.errors.notFoundTitle}
        message={content.message}
        action={{ label: t.common.back, onPress: () => router.back() }}
      />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" tone="error" title={t.errors.unexpectedTitle} {...content} />
  );
}
