import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, spacing, Text } from '@/design-system';

type DetailHeadingProps = { label: string; value: string; badge: ReactNode; children: ReactNode };

/** What stands above the lines of an order or a quote. */
export function DetailHeading({ label, value, badge, children }: DetailHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Column accessible>
        <Row justify="between" gap="xs" wrap>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          {badge}
        </Row>
        <Text variant="title">{value}</Text>
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.md, marginBottom: spacing.md } });
