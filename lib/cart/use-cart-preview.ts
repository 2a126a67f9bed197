import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Schemas } from '../api/api-types';
import { useSelectedBranchId } from '../branch/use-branches';
import { PERSIST_RECENT } from '../query/cache-policy';
import { useUserServices } from '../services/services-context';
import { applyPreview } from './apply-preview';
import { toLineInput } from './cart-lines';
import type { CartState } from './cart-store';
import { useCart } from './use-cart';

export type CartArticle = Pick<Schemas['CartPreviewLine'], 'product' | 'successor' | 'stock'>;

/** Indexed by article number. */
export type CartArticles = Map<string, CartArticle>;

function indexArticles(preview: Schemas['CartPreview']): CartArticles {
  return new Map(preview.lines.map((line) => [line.articleNumber, line]));
}

function hasNewLine(cart: CartState, previousCart: CartState): boolean {
  const previousLineIds = new Set(previousCart.lines.map((line) => line.id));
  return cart.lines.some((line) => !previousLineIds.has(line.id));
}

/**
 * Fetches on each focus of the calling screen and when a line is added. Prices and errors go into the
 * stored lines, so that the cart computes its total without a request, also offline.
 */
export function useCartPreview(): UseQueryResult<CartArticles> {
  const { api, cartStore } = useUserServices();
  const branchId = useSelectedBranchId();
  const isFocused = useIsFocused();
  const hasLines = useCart((cart) => cart.lines.length > 0);
  const isEnabled = isFocused && hasLines;

  const query = useQuery({
    queryKey: ['cartPreview', branchId],
    queryFn: async ({ signal }) => {
      const body = { lines: cartStore.getState().lines.map(toLineInput), branchId };
      const preview = await api.post('/cart/preview', { body, signal });
      cartStore.setState(({ lines }) => ({ lines: applyPreview(lines, preview.lines) }));
      return preview;
    },
    select: indexArticles,
    enabled: isEnabled,
    staleTime: 0,
    ...PERSIST_RECENT,
  });

  const { refetch } = query;
  useEffect(() => {
    if (!isEnabled) return undefined;
    return cartStore.subscribe((cart, previousCart) => {
      if (hasNewLine(cart, previousCart)) void refetch();
    });
  }, [cartStore, isEnabled, refetch]);

  return query;
}
