import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogAction } from '@/components/catalog/use-catalog-action';
import { OFFER_BANNER_HEIGHT, OfferBanner } from '@/components/home/offer-banner';
import { GroupedFlashList } from '@/components/list/grouped-flash-list';
import { ProductListSkeleton } from '@/components/product/product-list-skeleton';
import { ProductRow } from '@/components/product/product-row';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { ListQueryContent } from '@/components/state/list-query-content';
import { EmptyState, Screen, Skeleton, spacing, useLayout } from '@/design-system';
import { useOffer } from '@/lib/home/use-offer';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOpenProduct } from '@/lib/product/product-preview';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

export default function OfferScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const catalogAction = useCatalogAction();
  const { isWide } = useLayout();
  const openProduct = useOpenProduct();
  const offerQuery = useOffer(id);
  const pullToRefresh = usePullToRefresh(offerQuery.refetch);

  return (
    <Screen width="form" header={<ConnectionBanner query={offerQuery} />}>
      <Stack.Screen options={{ title: t.home.offer }} />
      <ListQueryContent
        query={offerQuery}
        skeleton={<OfferSkeleton />}
        isEmpty={(offer) => offer.products.length === 0}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title={t.home.emptyOfferTitle}
            message={t.home.emptyOfferMessage}
            action={catalogAction}
          />
        }
      >
        {(offer) => (
          <GroupedFlashList
            items={offer.products}
            getKey={(product) => product.articleNumber}
            renderRow={(product) => <ProductRow product={product} onPress={openProduct} />}
            pullToRefresh={pullToRefresh}
            ListHeaderComponent={
              <View style={[styles.banner, isWide && styles.wideBanner]}>
                <OfferBanner offer={offer} />
              </View>
            }
          />
        )}
      </ListQueryContent>
    </Screen>
  );
}

function OfferSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={OFFER_BANNER_HEIGHT} radius="offer" />
      <ProductListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md }, wideBanner: { minHeight: 248 } });
