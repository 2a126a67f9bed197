import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useCatalogAction } from '@/components/catalog/use-catalog-action';
import { BuyAgainRow } from '@/components/home/buy-again-row';
import { GroupedFlashList } from '@/components/list/grouped-flash-list';
import { ProductListSkeleton } from '@/components/product/product-list-skeleton';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { ListQueryContent } from '@/components/state/list-query-content';
import { EmptyState, Screen } from '@/design-system';
import { useHome } from '@/lib/home/use-home';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

export default function BuyAgainScreen(): ReactNode {
  const { t } = useI18n();
  const catalogAction = useCatalogAction();
  const homeQuery = useHome();
  const pullToRefresh = usePullToRefresh(homeQuery.refetch);

  return (
    <Screen width="form" header={<ConnectionBanner query={homeQuery} />}>
      <Stack.Screen options={{ title: t.home.buyAgain }} />
      <ListQueryContent
        query={homeQuery}
        skeleton={<ProductListSkeleton />}
        isEmpty={({ buyAgain }) => buyAgain.length === 0}
        emptyState={
          <EmptyState
            icon="repeat"
            title={t.home.emptyBuyAgainTitle}
            message={t.home.emptyBuyAgainMessage}
            action={catalogAction}
          />
        }
      >
        {({ buyAgain }) => (
          <GroupedFlashList
            items={buyAgain}
            getKey={(item) => item.product.articleNumber}
            renderRow={(item) => <BuyAgainRow item={item} />}
            pullToRefresh={pullToRefresh}
          />
        )}
      </ListQueryContent>
    </Screen>
  );
}
