import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Column, Notice, Spinner } from '@/design-system';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';

export type InfiniteQuery = Pick<
  UseInfiniteQueryResult,
  'error' | 'fetchNextPage' | 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
>;

/** The end of an infinite list: a spinner while the next page loads, or its error with a retry. */
export function NextPageFooter({ query }: { query: InfiniteQuery }): ReactNode {
  const { t } = useI18n();
  const retryAction = { label: t.common.retry, onPress: () => void query.fetchNextPage() };

  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <Column paddingVertical="lg">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <Notice tone="error" message={getErrorMessage(query.error, t)} action={retryAction} />
      )}
    </Column>
  );
}
