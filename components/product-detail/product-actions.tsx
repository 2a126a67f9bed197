import { useState, type ReactNode } from 'react';

import { IconButton, Row } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { ProductPreview } from '@/lib/product/product-preview';
import { useAppServices } from '@/lib/services/services-context';

import { AddToWatchListSheet } from '../watch-list/add-to-watch-list-sheet';

export function ProductActions({ product, qty }: { product: ProductPreview; qty: number }): ReactNode {
  const { device } = useAppServices();
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { articleNumber, name } = product;

  // Prices are confidential, so the shared text holds none.
  function shareProduct(): void {
    const link = `ferrule://product/${encodeURIComponent(articleNumber)}`;
    void device.shareText(`${name}\n${t.productDetail.articleNumber} ${articleNumber}\n${link}`);
  }

  return (
    <Row justify="end">
      <IconButton icon="share-outline" label={t.common.share} onPress={shareProduct} />
      <IconButton
        icon="bookmark-outline"
        label={t.productDetail.addToWatchList}
        onPress={() => setIsSheetOpen(true)}
      />
      <AddToWatchListSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        items={[{ articleNumber, qty, product }]}
      />
    </Row>
  );
}
