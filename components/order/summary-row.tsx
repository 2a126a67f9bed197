import type { ReactNode } from 'react';

import { Column, Row, Text, Touchable } from '@/design-system';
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
  return (
    <Touchable feedback="highlight" onPress={onPress}>
      <Column gap="xs" paddingHorizontal="lg" paddingVertical="md">
        <Row align="start" gap="md">
          <Text weight="semibold" flex={1} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="heading" flex={0}>
            {formatMoney(totalCents)}
          </Text>
        </Row>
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
