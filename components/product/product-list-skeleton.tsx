import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/design-system';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from './product-image';

/** Stands in for a full-screen list of `ProductRow`s. */
export function ProductListSkeleton(): ReactNode {
  return (
    <View style={useContentPadding()}>
      <ListSkeleton rowCount={5} lineCount={4} imageSize={PRODUCT_IMAGE_SIZES.large} />
    </View>
  );
}
