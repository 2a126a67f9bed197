import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, ScrollableContent } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { UnresolvedScans } from '../scanner/unresolved-scans';

export function EmptyCart(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();

  return (
    <ScrollableContent>
      <UnresolvedScans />
      <EmptyState
        icon="cart-outline"
        title={t.cart.emptyTitle}
        message={t.cart.emptyMessage}
        action={{ label: t.cart.browseCatalog, onPress: () => router.navigate('/catalog') }}
      />
    </ScrollableContent>
  );
}
