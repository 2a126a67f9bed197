import { useState, type ComponentProps, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { Column, Notice, Row, Text, TextField } from '@/design-system';
import type { Schemas } from '@/lib/api/api-types';
import { useI18n } from '@/lib/i18n/i18n-context';
import {
  parsePriceRange,
  toPriceRangeInput,
  type PriceRangeError,
  type PriceRangeInput,
} from '@/lib/search/price-range';

import type { FilterControlProps } from './filter-control-props';
import { FilterSection } from './filter-section';

/** Longer than the search field's delay, because a half-typed maximum usually matches nothing. */
const DEBOUNCE_DELAY_MS = 700;
const MAX_AMOUNT_LENGTH = 10;
const CURRENCY_SYMBOL = '€';

type PriceRangeSectionProps = FilterControlProps & { availableRange: Schemas['SearchFacets']['priceRange'] };

export function PriceRangeSection({ availableRange, filters, onChange }: PriceRangeSectionProps): ReactNode {
  const i18n = useI18n();
  const labels = i18n.t.search.filter;
  const [input, setInput] = useState(() => toPriceRangeInput(filters.priceRange, i18n));
  const [error, setError] = useState<PriceRangeError>();

  const commitInput = useDebouncedCallback((typedInput: PriceRangeInput) => {
    const result = parsePriceRange(typedInput, i18n.language);
    setError(result.error);
    if (result.range) onChange({ priceRange: result.range });
  }, DEBOUNCE_DELAY_MS);

  function changeInput(typedInput: PriceRangeInput): void {
    setInput(typedInput);
    commitInput(typedInput);
  }

  function formatBound(cents: number | undefined): string {
    return cents === undefined ? CURRENCY_SYMBOL : i18n.formatMoney(cents);
  }

  return (
    <FilterSection title={labels.netPrice}>
      <Row gap="sm" paddingVertical="xs">
        <AmountField
          label={labels.minPrice}
          prefix={labels.from}
          placeholder={formatBound(availableRange?.minCents)}
          isInvalid={error !== undefined}
          value={input.minText}
          onChangeText={(minText) => changeInput({ ...input, minText })}
          onBlur={commitInput.flush}
        />
        <AmountField
          label={labels.maxPrice}
          prefix={labels.to}
          placeholder={formatBound(availableRange?.maxCents)}
          isInvalid={error !== undefined}
          value={input.maxText}
          onChangeText={(maxText) => changeInput({ ...input, maxText })}
          onBlur={commitInput.flush}
        />
      </Row>
      {error && <Notice tone="error" variant="plain" message={labels.priceErrors[error]} />}
    </FilterSection>
  );
}

function AmountField(props: ComponentProps<typeof TextField>): ReactNode {
  const { t } = useI18n();

  return (
    <Column flex={1}>
      <TextField
        {...props}
        isLabelHidden
        inputMode="decimal"
        inputAccessoryViewButtonLabel={t.common.done}
        maxLength={MAX_AMOUNT_LENGTH}
        trailing={props.value !== '' && <Text tone="secondary">{CURRENCY_SYMBOL}</Text>}
      />
    </Column>
  );
}
