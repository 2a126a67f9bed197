import { Stack, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function NotFoundScreen(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();

  return (
    <Screen edges={['top', 'bottom']} isScrollable>
      <Stack.Screen options={{ headerShown: false }} />
      <EmptyState
        icon="unlink-outline"
        title={t.errors.notFoundTitle}
        message={t.errors.unknownLink}
        action={{ label: t.errors.goHome, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
