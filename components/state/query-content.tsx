import type { ReactNode } from 'react';

import { Column } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ErrorState } from './error-state';

export type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data if there is any, else the error with a retry button, else the skeleton. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useI18n();

  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <Column accessible role="progressbar" aria-label={t.common.loading} aria-busy gap="md">
      {skeleton}
    </Column>
  );
}
