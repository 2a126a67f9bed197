import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, useToast } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { listReorderItems } from '@/lib/order/reorder-items';
import { useUserServices } from '@/lib/services/services-context';

import { SkippedItemsSheet } from '../add-to-cart/skipped-items-sheet';
import { useAddAllToCart } from '../add-to-cart/use-add-all-to-cart';

export function ReorderButton({ order }: { order: Schemas['Order'] }): ReactNode {
  const services = useUserServices();
  const { t } = useI18n();
  const router = useRouter();
  const { showToast } = useToast();
  const { addAllToCart, skippedItemsSheetProps } = useAddAllToCart();
  const reorder = useMutation({
    mutationFn: () => listReorderItems(services, order),
    onSuccess: (items) => {
      const { isOffline } = services.connectivityStore.getState();
      const skippedItems = addAllToCart(items, { hasUncheckedPrices: isOffline });
      if (skippedItems.length === 0) router.navigate('/cart');
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error, t) }),
  });

  return (
    <>
      <Button
        label={t.order.reorder}
        icon="repeat"
        isBusy={reorder.isPending}
        onPress={() => reorder.mutate()}
      />
      <SkippedItemsSheet {...skippedItemsSheetProps} />
    </>
  );
}
