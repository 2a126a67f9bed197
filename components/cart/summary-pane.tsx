import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Section, spacing, useTheme } from '@/design-system';
import { useI18n } from '@/lib/i18n/i18n-context';

import { DestinationFields } from '../checkout/destination-fields';
import { CartSummary } from './cart-summary';

/** Stands beside the lines on a tablet. */
export function SummaryPane(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.pane, { backgroundColor: colors.background, borderLeftColor: colors.border }]}
      contentContainerStyle={[styles.content, { marginTop: insets.top, marginRight: insets.right }]}
    >
      <Section title={t.cart.summary}>
        <DestinationFields />
        <Card gap="md">
          <CartSummary />
        </Card>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, width: '36%', minWidth: 368, borderLeftWidth: 1 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
