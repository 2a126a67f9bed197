import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';

type TitleRowProps = { title: string; variant: TextVariant; children?: ReactNode };

/** A heading with trailing actions, which wrap below it when they do not fit. */
export function TitleRow({ title, variant, children }: TitleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant={variant}>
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
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
