import type { ReactNode } from 'react';

import { Row, Screen, Spinner, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ListSkeleton } from '../list/list-skeleton';
import { PRODUCT_IMAGE_SIZES } from '../product/product-image';

export function ReviewSkeleton(): ReactNode {
  const { findingArticles } = useI18n().t.quickOrder;
  return (
    <Screen isScrollable width="form">
      <Row accessible role="progressbar" aria-label={findingArticles} aria-busy gap="sm" paddingVertical="sm">
        <Spinner />
        <Text weight="semibold">{findingArticles}</Text>
      </Row>
      <ListSkeleton rowCount={5} lineCount={4} imageSize={PRODUCT_IMAGE_SIZES.medium} />
    </Screen>
  );
}
