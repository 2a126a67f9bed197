import { useState, type ReactNode } from 'react';

import { ListGroup, RadioRow, Sheet, TextLink } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { SortOrder } from '@/lib/search/search-criteria';

const SORT_ORDERS: SortOrder[] = ['relevance', 'priceAsc', 'priceDesc', 'articleNumber'];

type SortPickerProps = { sortOrder: SortOrder; onChange: (sortOrder: SortOrder) => void };

export function SortPicker({ sortOrder, onChange }: SortPickerProps): ReactNode {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sortBy, sortOrders } = t.search;

  function selectOption(option: SortOrder): void {
    setIsSheetOpen(false);
    onChange(option);
  }

  return (
    <>
      <TextLink
        icon="swap-vertical"
        label={sortOrders[sortOrder]}
        aria-label={`${sortBy}: ${sortOrders[sortOrder]}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={sortBy}
        closeLabel={t.common.close}
      >
        <ListGroup role="radiogroup">
          {SORT_ORDERS.map((option) => (
            <RadioRow
              key={option}
              title={sortOrders[option]}
              isSelected={option === sortOrder}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
