import type { ReactNode } from 'react';

import { Column, Notice } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';
import { useQuote } from '@/lib/quote/use-quotes';

import { useCallBranchAction } from '../branch/use-call-branch-action';
import { DetailScreen } from '../list/detail-screen';
import { GroupedFlashList } from '../list/grouped-flash-list';
import { DetailHeading } from '../order/detail-heading';
import { DetailSkeleton } from '../order/detail-skeleton';
import { LineRow } from '../order/line-row';
import { Totals } from '../order/totals';
import { ListQueryContent } from '../state/list-query-content';
import { QuoteActions } from './quote-actions';
import { QuoteStatusBadge } from './quote-status-badge';

const NOTICE_TONES = { open: 'info', accepted: 'success', declined: 'info', expired: 'warning' } as const;

export function QuoteDetail({ id, isEmbedded }: { id: string; isEmbedded?: boolean }): ReactNode {
  const { t, formatDate } = useI18n();
  const quoteQuery = useQuote(id);
  const pullToRefresh = usePullToRefresh(quoteQuery.refetch);
  const callAction = useCallBranchAction();
  const loadedQuote = quoteQuery.data;

  return (
    <DetailScreen
      title={loadedQuote ? t.quote.title(loadedQuote.number) : t.quote.fallbackTitle}
      query={quoteQuery}
      isEmbedded={isEmbedded}
      footer={loadedQuote && <QuoteActions quote={loadedQuote} />}
    >
      <ListQueryContent query={quoteQuery} skeleton={<DetailSkeleton />}>
        {(quote) => (
          <GroupedFlashList
            items={quote.lines}
            getKey={(line) => line.id}
            renderRow={(line) => <LineRow line={line} />}
            pullToRefresh={pullToRefresh}
            ListHeaderComponent={
              <DetailHeading
                label={t.quote.validUntil}
                value={formatDate(quote.validUntil)}
                badge={<QuoteStatusBadge status={quote.status} />}
              >
                <Notice
                  tone={NOTICE_TONES[quote.status]}
                  message={t.quote.statusNotes[quote.status]}
                  action={quote.status === 'expired' ? callAction : undefined}
                />
              </DetailHeading>
            }
            ListFooterComponent={
              <Column paddingVertical="md">
                <Totals totalCents={quote.totalCents} />
              </Column>
            }
          />
        )}
      </ListQueryContent>
    </DetailScreen>
  );
}
