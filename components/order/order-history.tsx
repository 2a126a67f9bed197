import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { Screen, SearchField, SplitView } from '@/design-system';
import { MAX_SEARCH_QUERY_LENGTH } from '@/domain/limits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOrders } from '@/lib/order/use-orders';

import { useDetailSelection } from '../list/use-detail-selection';
import { ConnectionBanner } from '../state/connection-banner';
import { OrderDetail } from './order-detail';
import { OrderList } from './order-list';

const SEARCH_DEBOUNCE_MS = 200;

export function OrderHistory({ header }: { header: ReactNode }): ReactNode {
  const { t } = useI18n();
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const ordersQuery = useOrders(searchText);
  const selection = useDetailSelection(
    '/orders',
    ordersQuery.data?.map((order) => order.id),
  );

  const listHeader = (
    <>
      {header}
      <SearchField
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t.order.searchPlaceholder}
        clearLabel={t.order.clearSearch}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      <ConnectionBanner query={ordersQuery} />
    </>
  );

  return (
    <SplitView
      placeholder={{ icon: 'receipt-outline', message: t.order.noSelection }}
      list={
        <Screen edges={['top']} header={listHeader}>
          <OrderList
            query={ordersQuery}
            selection={selection}
            onClearSearch={searchText ? () => setTypedText('') : undefined}
          />
        </Screen>
      }
      detail={
        selection.selectedId && (
          <OrderDetail key={selection.selectedId} id={selection.selectedId} isEmbedded />
        )
      }
    />
  );
}
