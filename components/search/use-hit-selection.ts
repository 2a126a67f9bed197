import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { setProductPreview, type ProductPreview } from '@/lib/product/product-preview';
import type { SearchHit } from '@/lib/search/search-results';

import { useDetailSelection } from '../list/use-detail-selection';

export type HitSelection = {
  selectedArticleNumber: string | undefined;
  selectHit: (product: ProductPreview) => void;
};

/** Hands the data of the tapped row to Product detail, which then opens without a skeleton. */
export function useHitSelection(hits: SearchHit[] = []): HitSelection {
  const queryClient = useQueryClient();
  const articleNumbers = hits.map((hit) => hit.articleNumber);
  const { selectedId, openDetail } = useDetailSelection('/product', articleNumbers);

  const selectHit = useCallback(
    (product: ProductPreview) => {
      Keyboard.dismiss();
      setProductPreview(queryClient, product);
      openDetail(product.articleNumber);
    },
    [openDetail, queryClient],
  );

  return { selectedArticleNumber: selectedId, selectHit };
}
