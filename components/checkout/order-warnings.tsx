import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { countShortages } from '@/lib/cart/cart-stock';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticles } from '@/lib/cart/use-cart-preview';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n } from '@/lib/i18n/i18n-context';

/** Warnings that do not block the order. */
export function OrderWarnings({ articles }: { articles: CartArticles | undefined }): ReactNode {
  const { t } = useI18n();
  const [fulfilment] = useDraftField('fulfilment');
  const shortageCount = useCart((cart) => countShortages(cart.lines, articles, fulfilment));
  const scanCount = useCart((cart) => cart.scans.length);

  return (
    <>
      {shortageCount > 0 && <Notice tone="warning" message={t.checkout.shortage(shortageCount)} />}
      {scanCount > 0 && <Notice tone="warning" message={t.scanner.notInOrder(scanCount)} />}
    </>
  );
}
