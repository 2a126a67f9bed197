import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/button';
import { TextLink } from '../controls/text-link';
import { Column, Row } from '../primitives/flex';
import { spacing } from '../theme/tokens';

type MessageLayoutProps = {
  role: 'alert' | 'status';
  icon: ReactElement;
  action?: Action;
  children: ReactNode;
};

/** The content of a notice, banner or toast. A long `action` wraps below the text. */
export function MessageLayout({ role, icon, action, children }: MessageLayoutProps): ReactElement {
  return (
    <Row gap="md" justify="end" wrap>
      <View style={styles.message}>
        {icon}
        <Column accessible role={role} flex={1}>
          {children}
        </Column>
      </View>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The touch target extends into the padding of the container.
  action: { maxWidth: '100%', marginVertical: -spacing.md },
});
