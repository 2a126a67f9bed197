import type { ReactNode } from 'react';

import { EmptyState, Screen, SplitView } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';
import { useQuotes } from '@/lib/quote/use-quotes';

import { useCallBranchAction } from '../branch/use-call-branch-action';
import { GroupedFlashList } from '../list/grouped-flash-list';
import { useDetailSelection } from '../list/use-detail-selection';
import { SummaryListSkeleton } from '../order/summary-list-skeleton';
import { SummaryRow } from '../order/summary-row';
import { ConnectionBanner } from '../state/connection-banner';
import { ListQueryContent } from '../state/list-query-content';
import { QuoteDetail } from './quote-detail';
import { QuoteStatusBadge } from './quote-status-badge';

export function QuoteHistory({ header }: { header: ReactNode }): ReactNode {
  const { t, formatDate } = useI18n();
  const quotesQuery = useQuotes();
  const { selectedId, openDetail } = useDetailSelection(
    '/quotes',
    quotesQuery.data?.map((quote) => quote.id),
  );
  const pullToRefresh = usePullToRefresh(quotesQuery.refetch);

  function renderQuote(quote: Schemas['QuoteSummary']): ReactNode {
    return (
      <SummaryRow
        title={t.quote.title(quote.number)}
        subtitle={`${t.quote.validUntil} ${formatDate(quote.validUntil)}`}
        totalCents={quote.totalCents}
        badge={<QuoteStatusBadge status={quote.status} />}
        onPress={() => openDetail(quote.id)}
      />
    );
  }

  const list = (
    <Screen
      edges={['top']}
      header={
        <>
          {header}
          <ConnectionBanner query={quotesQuery} />
        </>
      }
    >
      <ListQueryContent
        query={quotesQuery}
        skeleton={<SummaryListSkeleton />}
        isEmpty={(quotes) => quotes.length === 0}
        emptyState={<NoQuotes />}
      >
        {(quotes) => (
          <GroupedFlashList
            items={quotes}
            getKey={(quote) => quote.id}
            renderRow={renderQuote}
            selectedKey={selectedId}
            pullToRefresh={pullToRefresh}
          />
        )}
      </ListQueryContent>
    </Screen>
  );

  return (
    <SplitView
      placeholder={{ icon: 'pricetags-outline', message: t.quote.noSelection }}
      list={list}
      detail={selectedId && <QuoteDetail key={selectedId} id={selectedId} isEmbedded />}
    />
  );
}

function NoQuotes(): ReactNode {
  const { t } = useI18n();
  const callAction = useCallBranchAction();

  return (
    <EmptyState
      icon="pricetags-outline"
      title={t.quote.emptyTitle}
      message={t.quote.emptyMessage}
      action={callAction}
    />
  );
}
