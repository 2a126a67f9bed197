import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Touchable } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getProductHref } from '@/lib/product/product-preview';

import { Carousel } from './carousel';
import { OfferBanner } from './offer-banner';
import { useBannerWidth } from './use-banner-width';

export function OfferCarousel({ offers }: { offers: Schemas['Offer'][] }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const bannerWidth = useBannerWidth();

  function openOffer({ id, articleNumbers }: Schemas['Offer']): void {
    const onlyArticleNumber = articleNumbers.length === 1 && articleNumbers[0];
    if (onlyArticleNumber) {
      router.push(getProductHref(onlyArticleNumber));
    } else {
      router.push({ pathname: '/offers/[id]', params: { id } });
    }
  }

  return (
    <Carousel label={t.home.offers} itemWidth={bannerWidth}>
      {offers.map((offer) => (
        <Touchable key={offer.id} flex={1} radius="offer" onPress={() => openOffer(offer)}>
          <OfferBanner offer={offer} />
        </Touchable>
      ))}
    </Carousel>
  );
}
