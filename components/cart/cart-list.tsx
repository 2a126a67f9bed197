import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Column, useLayout } from '@/design-system';
import { removeCartLine } from '@/lib/cart/cart-actions';
import { listLinesWithError, listOrderableLines } from '@/lib/cart/cart-lines';
import type { CartState } from '@/lib/cart/cart-store';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticles } from '@/lib/cart/use-cart-preview';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';
import { useUserServices } from '@/lib/services/services-context';

import { SkippedItemsSheet } from '../add-to-cart/skipped-items-sheet';
import { useAddAllToCart } from '../add-to-cart/use-add-all-to-cart';
import { GroupedFlashList } from '../list/grouped-flash-list';
import { KeyboardAwareListScrollView } from '../list/keyboard-aware-list-scroll-view';
import { UnresolvedScans } from '../scanner/unresolved-scans';
import { CartLineRow } from './cart-line-row';
import { CartToolbar } from './cart-toolbar';
import { EmptyCart } from './empty-cart';
import { FulfilmentSwitch } from './fulfilment-switch';

/** Lines with an error come first, so that the user finds them in a long cart. */
function selectLineIds({ lines }: CartState): string[] {
  return [...listLinesWithError(lines), ...listOrderableLines(lines)].map((line) => line.id);
}

export function CartList({ previewQuery }: { previewQuery: UseQueryResult<CartArticles> }): ReactNode {
  const { cartStore } = useUserServices();
  const { isWide } = useLayout();
  const { data: articles, isFetching, refetch } = previewQuery;
  const lineIds = useCart(useShallow(selectLineIds));
  const pullToRefresh = usePullToRefresh(refetch);
  const { addAllToCart, skippedItemsSheetProps } = useAddAllToCart();

  /** Replaces all lines of the quote with regular lines at current prices. */
  function repriceQuote(lineId: string): void {
    const quoteLines = removeCartLine(cartStore, lineId);
    addAllToCart(
      quoteLines.map((line) => ({ ...line, product: articles?.get(line.articleNumber)?.product ?? null })),
    );
  }

  return (
    <>
      {lineIds.length === 0 ? (
        <EmptyCart />
      ) : (
        <GroupedFlashList
          items={lineIds}
          getKey={(lineId) => lineId}
          renderRow={(lineId) => (
            <CartLineRow
              lineId={lineId}
              articles={articles}
              isFetching={isFetching}
              onRepriceQuote={repriceQuote}
            />
          )}
          renderScrollComponent={KeyboardAwareListScrollView}
          pullToRefresh={pullToRefresh}
          ListHeaderComponent={
            <>
              <Column gap="md">
                <UnresolvedScans />
                {!isWide && <FulfilmentSwitch />}
              </Column>
              <CartToolbar articles={articles} />
            </>
          }
        />
      )}
      <SkippedItemsSheet {...skippedItemsSheetProps} />
    </>
  );
}
