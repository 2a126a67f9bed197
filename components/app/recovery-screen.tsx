import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useI18n();
  const queryClient = useQueryClient();

  // A cached response may have caused the render error. The cart and queued edits are stored apart.
  function reloadApp(): void {
    queryClient.clear();
    void retry();
  }

  return (
    <Screen edges={['top', 'bottom']} isScrollable>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t.errors.crashTitle}
        message={t.errors.crashMessage}
        action={{ label: t.errors.reload, onPress: reloadApp }}
      />
    </Screen>
  );
}
