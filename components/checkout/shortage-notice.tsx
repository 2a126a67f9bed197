import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { countShortages } from '@/lib/cart/cart-stock';
import { useCart } from '@/lib/cart/use-cart';
import type { CartArticles } from '@/lib/cart/use-cart-preview';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useI18n } from '@/lib/i18n/i18n-context';

export function ShortageNotice({ articles }: { articles: CartArticles | undefined }): ReactNode {
  const { t } = useI18n();
  const [fulfilment] = useDraftField('fulfilment');
  const shortageCount = useCart((cart) => countShortages(cart.lines, articles, fulfilment));
  return shortageCount > 0 && <Notice tone="warning" message={t.checkout.shortage(shortageCount)} />;
}
