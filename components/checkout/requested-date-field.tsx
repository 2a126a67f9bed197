import type { ReactNode } from 'react';

import { Chip, ChipGroup, Column, Text, useLayout } from '@/design-system';
import { listSelectableDates } from '@/lib/checkout/requested-dates';
import { useDraftField } from '@/lib/checkout/use-draft-field';
import { useRequestedDate } from '@/lib/checkout/use-order-details';
import { useSupplierToday } from '@/lib/config/use-supplier-today';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useAppServices } from '@/lib/services/services-context';

export function RequestedDateField(): ReactNode {
  const { device } = useAppServices();
  const { t, formatDateWithWeekday } = useI18n();
  const { isWide } = useLayout();
  const today = useSupplierToday();
  const requestedDate = useRequestedDate();
  const [, setRequestedDate] = useDraftField('requestedDate');

  function formatOption(date: string | null): string {
    if (date === null) return t.checkout.earliestDate;
    return date === today ? t.common.today : formatDateWithWeekday(date);
  }

  function selectDate(date: string | null): void {
    device.playHaptic('selection');
    setRequestedDate(date);
  }

  // The label repeats the date, because its chip can be scrolled out of view.
  return (
    <Column role="radiogroup" aria-label={t.checkout.requestedDate}>
      <Text variant="caption" weight="semibold">
        {t.checkout.requestedDate}
        {requestedDate && `: ${formatOption(requestedDate)}`}
      </Text>
      <ChipGroup isScrollable isInset={isWide}>
        {[null, ...listSelectableDates(today)].map((date) => (
          <Chip
            key={date ?? 'earliest'}
            role="radio"
            label={formatOption(date)}
            isSelected={date === requestedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}
