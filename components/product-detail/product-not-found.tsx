import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export function ProductNotFound(): ReactNode {
  const { title, message, search } = useI18n().t.productDetail.notFound;

  return (
    <Screen isScrollable>
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={title}
        message={message}
        action={{ label: search, onPress: () => router.replace('/search') }}
      />
    </Screen>
  );
}
