import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/button';
import { TextLink } from '../controls/text-link';
import { Column } from '../primitives/flex';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';

type SectionProps = { title: string; action?: Action & { 'aria-label'?: string }; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </View>
      <Column gap="md">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
  },
});
