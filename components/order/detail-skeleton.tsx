import type { ReactNode } from 'react';

import { Column, Skeleton } from '@/design-system';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from '../product/product-image';

/** The loading state of an order or a quote. */
export function DetailSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton width="25%" />
      <Skeleton width="55%" height={24} />
      <ListSkeleton rowCount={1} lineCount={4} />
      <ListSkeleton rowCount={3} lineCount={2} imageSize={PRODUCT_IMAGE_SIZES.small} />
    </Column>
  );
}
