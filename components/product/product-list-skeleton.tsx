import type { ReactNode } from 'react';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from './product-image';

/** Stands in for a full-screen list of `ProductRow`s. */
export function ProductListSkeleton(): ReactNode {
  return <ListSkeleton rowCount={5} lineCount={4} imageSize={PRODUCT_IMAGE_SIZES.large} />;
}
