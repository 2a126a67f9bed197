import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, IconButton, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export function QuickOrderButton(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const { isCompact } = useLayout();
  const action = { label: t.cart.quickOrder, onPress: () => router.navigate('/cart/quick-order') };

  if (isCompact) return <IconButton {...action} icon="flash-outline" variant="tonal" />;
  return <Chip {...action} icon="flash-outline" tone="accent" />;
}
