import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ConnectionBanner } from '../state/connection-banner';

/** The stored lines render without a preview, so even its first failure is only a banner. */
export function PreviewBanner({ previewQuery }: { previewQuery: UseQueryResult }): ReactNode {
  const { t } = useI18n();
  const isOffline = useIsOffline();
  const hasLines = useCart((cart) => cart.lines.length > 0);

  if (hasLines && previewQuery.data) return <ConnectionBanner query={previewQuery} />;
  if (!hasLines || isOffline || !previewQuery.error) return <ConnectionBanner />;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t.cart.previewFailed}
      action={{ label: t.common.retry, onPress: () => void previewQuery.refetch() }}
    />
  );
}
