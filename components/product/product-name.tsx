import type { ComponentProps, ReactNode } from 'react';

import { Text, useLayout } from '@/design-system';

const NUMBER_BEFORE_UNIT = /(\d) (?=(?:[ckm]?m|[km]?[AVW]|kWh|Wp|Ah|Nm|lm|kg|M?Hz|dB|K|N)\b)/g;

export function joinNumbersToUnits(text: string): string {
  return text.replace(NUMBER_BEFORE_UNIT, '$1\u00A0');
}

type ProductNameProps = Omit<ComponentProps<typeof Text>, 'children'> & { name: string };

/** Wraps to two lines, and never between a number and its unit. */
export function ProductName({ name, ...textProps }: ProductNameProps): ReactNode {
  const { isCompact } = useLayout();

  return (
    <Text
      android_hyphenationFrequency="normal"
      weight="semibold"
      numberOfLines={isCompact ? undefined : 2}
      {...textProps}
    >
      {joinNumbersToUnits(name)}
    </Text>
  );
}
