import { useState, type ComponentProps, type ReactNode } from 'react';

import { ConfirmDialog, Row, Text, TextLink } from '@/design-system';
import { clearCart } from '@/lib/cart/cart-actions';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticles } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useUserServices } from '@/lib/services/services-context';

import { AddToWatchListSheet } from '../watch-list/add-to-watch-list-sheet';
import { useIsCartLocked } from './use-is-cart-locked';

type SheetState = Omit<ComponentProps<typeof AddToWatchListSheet>, 'onClose'>;

/** The line count and the actions on the whole cart. */
export function CartToolbar({ articles }: { articles: CartArticles | undefined }): ReactNode {
  const { cartStore } = useUserServices();
  const { t } = useI18n();
  const isLocked = useIsCartLocked();
  const lineCount = useCart((cart) => cart.lines.length);
  const [sheet, setSheet] = useState<SheetState>({ isOpen: false, items: [] });
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  function openWatchListSheet(): void {
    const items = cartStore.getState().lines.map(({ articleNumber, name, qty }) => ({
      articleNumber,
      name,
      qty,
      product: articles?.get(articleNumber)?.product ?? undefined,
    }));
    setSheet({ isOpen: true, items });
  }

  return (
    <>
      <Row wrap justify="between">
        <Text weight="semibold">{t.common.itemCount(lineCount)}</Text>
        <Row wrap gap="lg">
          <TextLink icon="bookmark-outline" label={t.cart.saveAsList} onPress={openWatchListSheet} />
          <TextLink
            icon="trash-outline"
            label={t.cart.clear}
            aria-label={t.cart.clearCart}
            isDisabled={isLocked}
            onPress={() => setIsClearDialogOpen(true)}
          />
        </Row>
      </Row>
      <AddToWatchListSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
      <ConfirmDialog
        isOpen={isClearDialogOpen}
        isDestructive
        title={t.cart.clearTitle}
        message={t.cart.clearMessage(t.common.itemCount(lineCount))}
        confirmLabel={t.cart.confirmClear}
        cancelLabel={t.common.cancel}
        onConfirm={() => clearCart(cartStore)}
        onCancel={() => setIsClearDialogOpen(false)}
      />
    </>
  );
}
