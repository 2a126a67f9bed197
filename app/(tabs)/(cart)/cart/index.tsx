import type { ReactNode } from 'react';

import { CartList } from '@/components/cart/cart-list';
import { CartSummary } from '@/components/cart/cart-summary';
import { PreviewBanner } from '@/components/cart/preview-banner';
import { QuickOrderButton } from '@/components/cart/quick-order-button';
import { SummaryPane } from '@/components/cart/summary-pane';
import { Row, Screen, ScreenTitle, useLayout } from '@/design-system';
import { useCart } from '@/lib/cart/use-cart';
import { useCartPreview } from '@/lib/cart/use-cart-preview';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function CartScreen(): ReactNode {
  const { t } = useI18n();
  const { isWide } = useLayout();
  const hasLines = useCart((cart) => cart.lines.length > 0);
  const previewQuery = useCartPreview();

  const header = (
    <>
      <ScreenTitle title={t.common.tabs.cart}>
        <QuickOrderButton />
      </ScreenTitle>
      <PreviewBanner previewQuery={previewQuery} />
    </>
  );

  return (
    <Row flex={1} align="stretch">
      <Screen edges={['top']} header={header} footer={hasLines && !isWide && <CartSummary />}>
        <CartList previewQuery={previewQuery} />
      </Screen>
      {hasLines && isWide && <SummaryPane />}
    </Row>
  );
}
