import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';

type ScreenTitleProps = {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
};

export function ScreenTitle({ title, children }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
