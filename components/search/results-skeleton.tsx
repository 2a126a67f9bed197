import type { ReactNode } from 'react';

import { Row, Skeleton } from '@/design-system';

import { ProductListSkeleton } from '../product/product-list-skeleton';

export function ResultsSkeleton(): ReactNode {
  return (
    <>
      <Row justify="between" paddingVertical="xxs">
        <Skeleton width="25%" />
        <Skeleton width="25%" />
      </Row>
      <ProductListSkeleton />
    </>
  );
}
