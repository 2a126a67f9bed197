import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ListEntry } from '@/components/quick-order/list-entry';
import { Review } from '@/components/quick-order/review';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useReview } from '@/lib/quick-order/use-review';

export default function QuickOrderScreen(): ReactNode {
  const { t } = useI18n();
  const isReviewOpen = useReview((review) => review.rows.length > 0);

  return (
    <>
      <Stack.Screen options={{ title: t.quickOrder.title }} />
      {isReviewOpen ? <Review /> : <ListEntry />}
    </>
  );
}
