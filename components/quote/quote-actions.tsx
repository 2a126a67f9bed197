import { useState, type ReactNode } from 'react';

import { Button, Column, ConfirmDialog, Row, useLayout, useToast } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { addCartQuote } from '@/lib/cart/cart-actions';
import { getErrorMessage } from '@/lib/i18n/error-message';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useDeclineQuote } from '@/lib/quote/use-quotes';
import { useUserServices } from '@/lib/services/services-context';

import { useAdditionFeedback } from '../add-to-cart/use-addition-feedback';

export function QuoteActions({ quote }: { quote: Schemas['Quote'] }): ReactNode {
  const { cartStore } = useUserServices();
  const { t } = useI18n();
  const { isLargeText } = useLayout();
  const { showToast } = useToast();
  const reportAddition = useAdditionFeedback();
  const declineQuote = useDeclineQuote(quote.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isClosed = quote.status !== 'open';
  const Container = isLargeText ? Column : Row;

  function openDialog(): void {
    declineQuote.reset();
    setIsDialogOpen(true);
  }

  function confirmDecline(): void {
    declineQuote.mutate(undefined, {
      onSuccess: () => {
        setIsDialogOpen(false);
        showToast({ tone: 'success', message: t.quote.declined });
      },
    });
  }

  return (
    <Container gap="sm">
      <Button label={t.quote.decline} variant="outline" isDisabled={isClosed} onPress={openDialog} />
      <Button
        label={t.quote.accept}
        flex={isLargeText ? undefined : 1}
        isDisabled={isClosed}
        onPress={() => reportAddition(addCartQuote(cartStore, quote), t.quote.title(quote.number))}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t.quote.declineTitle(quote.number)}
        message={t.quote.declineMessage}
        error={declineQuote.error ? getErrorMessage(declineQuote.error, t) : undefined}
        confirmLabel={t.quote.confirmDecline}
        cancelLabel={t.common.cancel}
        isDestructive
        isBusy={declineQuote.isPending}
        onConfirm={confirmDecline}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Container>
  );
}
