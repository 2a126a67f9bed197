import type { ReactNode } from 'react';

import { Column, Row, Skeleton } from '@/design-system';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from '../product/product-image';
import { OFFER_BANNER_HEIGHT } from './offer-banner';

export function HomeSkeleton(): ReactNode {
  const productCard = (
    <Column flex={1}>
      <Skeleton height={180} radius="card" />
    </Column>
  );

  return (
    <>
      <ListSkeleton rowCount={1} lineCount={2} imageSize={PRODUCT_IMAGE_SIZES.small} />
      <Skeleton height={OFFER_BANNER_HEIGHT} radius="offer" />
      <Skeleton width="40%" height={22} />
      <Row gap="md">
        {productCard}
        {productCard}
      </Row>
      <Skeleton width="30%" height={22} />
      <ListSkeleton rowCount={2} lineCount={4} imageSize={PRODUCT_IMAGE_SIZES.large} />
    </>
  );
}
