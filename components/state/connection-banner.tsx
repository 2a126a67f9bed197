import type { ReactNode } from 'react';

import { Banner } from '@/design-system';
import { useIsOffline } from '@/lib/connectivity/use-is-offline';
import { useI18n } from '@/lib/i18n/i18n-context';

type ConnectionBannerProps = {
  /** The query whose cached data the screen shows. */
  query?: { dataUpdatedAt: number; error: Error | null; isFetching: boolean; refetch: () => unknown };
};

/** Says that the screen shows cached data, because the app is offline or the refresh failed. */
export function ConnectionBanner({ query }: ConnectionBannerProps): ReactNode {
  const { t, formatRecentTime } = useI18n();
  const isOffline = useIsOffline();

  if (!query) return isOffline && <Banner message={t.common.offline} />;
  // Without cached data, QueryContent shows the error in place of the content.
  if (query.dataUpdatedAt === 0) return null;

  const time = formatRecentTime(query.dataUpdatedAt);
  if (isOffline) return <Banner message={t.common.offlineWithData(time)} />;
  if (!query.error || query.isFetching) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      message={t.common.refreshFailed(time)}
      action={{ label: t.common.retry, onPress: () => void query.refetch() }}
    />
  );
}
