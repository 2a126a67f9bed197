import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

/** The footer does not scroll, so its labels grow less than the content above it. */
const LABEL_PROPS = { maxFontSizeMultiplier: 1.4 };

type NetTotalProps = { formattedAmount: string; note?: string; testID?: string };

/** The total above the main button of a footer. */
export function NetTotal({ formattedAmount, note, testID }: NetTotalProps): ReactNode {
  const { t } = useI18n();

  return (
    <Column accessible testID={testID} aria-live="polite">
      <Row wrap align="baseline" justify="between">
        <Text {...LABEL_PROPS}>
          {t.common.netTotal}{' '}
          <Text variant="caption" tone="secondary" {...LABEL_PROPS}>
            {t.cart.excludingVat}
          </Text>
        </Text>
        <Text variant="title" weight="bold" flex={0}>
          {formattedAmount}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="caption" tone="secondary" {...LABEL_PROPS}>
          {note}
        </Text>
      )}
    </Column>
  );
}
