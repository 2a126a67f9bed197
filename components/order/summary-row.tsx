import type { ReactNode } from 'react';

import { Column, Row, Text, Touchable, useLayout } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

type SummaryRowProps = {
  title: string;
  subtitle: string;
  totalCents: number;
  badge: ReactNode;
  onPress: () => void;
};

/** An order or a quote in its list. */
export function SummaryRow({ title, subtitle, totalCents, badge, onPress }: SummaryRowProps): ReactNode {
  const { formatMoney } = useI18n();
  const { isLargeText } = useLayout();
  const TitleContainer = isLargeText ? Column : Row;
  return (
    <Touchable feedback="highlight" onPress={onPress}>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="md">
        <TitleContainer align="start" gap={isLargeText ? 'none' : 'md'}>
          <Text weight="semibold" flex={isLargeText ? undefined : 1} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="heading" flex={0}>
            {formatMoney(totalCents)}
          </Text>
        </TitleContainer>
        <Row justify="between" gap="xs" wrap>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
          {badge}
        </Row>
      </Column>
    </Touchable>
  );
}
