import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/button';
import { TextLink } from '../controls/text-link';
import { Column } from '../primitives/flex';
import { spacing } from '../theme/tokens';
import { TitleRow } from './title-row';

type SectionProps = { title: string; action?: Action & { 'aria-label'?: string }; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <TitleRow title={title} variant="heading">
        {action && <TextLink {...action} />}
      </TitleRow>
      <Column gap="md">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // The title row is as tall as a touch target, which adds space above the title.
  section: { marginTop: -spacing.xs },
});
