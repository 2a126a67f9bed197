import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLayout } from '@/design-system';
import { setProductPreview, useOpenProduct, type ProductPreview } from '@/lib/product/product-preview';
import type { SearchHit } from '@/lib/search/search-results';

export type HitSelection = {
  /** The product beside the list: the tapped hit while it is listed, else the first. Undefined on a phone. */
  selectedArticleNumber: string | undefined;
  selectHit: (product: ProductPreview) => void;
};

export function useHitSelection(hits: SearchHit[] = []): HitSelection {
  const { isWide } = useLayout();
  const queryClient = useQueryClient();
  const openProduct = useOpenProduct();
  const [tappedArticleNumber, setTappedArticleNumber] = useState<string>();

  const selectHit = useCallback(
    (product: ProductPreview) => {
      Keyboard.dismiss();
      setTappedArticleNumber(product.articleNumber);
      if (isWide) setProductPreview(queryClient, product);
      else openProduct(product);
    },
    [isWide, openProduct, queryClient],
  );

  const selectedHit = hits.find((hit) => hit.articleNumber === tappedArticleNumber) ?? hits[0];
  return { selectedArticleNumber: isWide ? selectedHit?.articleNumber : undefined, selectHit };
}
