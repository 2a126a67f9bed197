import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';

type ValueRowProps = { label: string; value: string; isEmphasized?: boolean; isMonospace?: boolean };

/** A read-only row of a table, such as technical data or totals. A long `value` wraps below `label`. */
export function ValueRow({ label, value, isEmphasized, isMonospace }: ValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text tone={isEmphasized ? 'default' : 'secondary'}>{label}</Text>
      </View>
      <Text variant={isEmphasized ? 'heading' : 'body'} isMonospace={isMonospace}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
