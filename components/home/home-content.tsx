import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, ListGroup, Section, useLayout } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useSupplierToday } from '@/lib/config/use-supplier-today';
import { useI18n } from '@/lib/i18n/i18n-context';

import { useCatalogAction } from '../catalog/use-catalog-action';
import { Grid } from '../list/grid';
import { ActiveOrders } from './active-orders';
import { BuyAgainRow } from './buy-again-row';
import { NewProducts } from './new-products';
import { OfferCarousel } from './offer-carousel';
import { RangeOverview } from './range-overview';

const BUY_AGAIN_ROW_COUNT = 4;

export function HomeContent({ home }: { home: Schemas['Home'] }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const catalogAction = useCatalogAction();
  const { isWide } = useLayout();
  const today = useSupplierToday();
  const { activeOrders, newProducts, buyAgain } = home;
  const columnCount = isWide ? 2 : 1;
  const offers = home.offers.filter((offer) => offer.validUntil >= today);

  if ([activeOrders, offers, newProducts, buyAgain].every((items) => items.length === 0)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t.home.emptyTitle}
        message={t.home.emptyMessage}
        action={catalogAction}
      />
    );
  }

  return (
    <>
      {activeOrders.length > 0 && <ActiveOrders orders={activeOrders} />}
      {offers.length > 0 && <OfferCarousel offers={offers} />}
      {newProducts.length > 0 && <NewProducts products={newProducts} />}
      {buyAgain.length === 0 && <RangeOverview />}
      {buyAgain.length > 0 && (
        <Section
          title={t.home.buyAgain}
          action={{
            label: t.common.seeAll,
            'aria-label': t.home.seeAllBuyAgain,
            onPress: () => router.push('/buy-again'),
          }}
        >
          <Grid columnCount={columnCount}>
            {buyAgain.slice(0, BUY_AGAIN_ROW_COUNT * columnCount).map((item) => (
              <ListGroup key={item.product.articleNumber} flex={1}>
                <BuyAgainRow item={item} />
              </ListGroup>
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
}
