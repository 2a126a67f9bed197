import type { ReactNode } from 'react';

import { EmptyState, ScrollableContent } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { useCatalogAction } from '../catalog/use-catalog-action';
import { UnresolvedScans } from '../scanner/unresolved-scans';

export function EmptyCart(): ReactNode {
  const { t } = useI18n();
  const catalogAction = useCatalogAction();

  return (
    <ScrollableContent>
      <UnresolvedScans />
      <EmptyState
        icon="cart-outline"
        title={t.cart.emptyTitle}
        message={t.cart.emptyMessage}
        action={catalogAction}
      />
    </ScrollableContent>
  );
}
