import { useState, type ReactNode } from 'react';

import { OrderHistory } from '@/components/order/order-history';
import { QuoteHistory } from '@/components/quote/quote-history';
import { ScreenTitle, SegmentedControl } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

export default function OrdersScreen(): ReactNode {
  const { t } = useI18n();
  const [segment, setSegment] = useState<'orders' | 'quotes'>('orders');

  const header = (
    <>
      <ScreenTitle title={segment === 'orders' ? t.order.listTitle : t.quote.listTitle} />
      <SegmentedControl
        options={[
          { value: 'orders', label: t.order.listTitle },
          { value: 'quotes', label: t.quote.listTitle },
        ]}
        value={segment}
        onChange={setSegment}
      />
    </>
  );

  return segment === 'orders' ? <OrderHistory header={header} /> : <QuoteHistory header={header} />;
}
