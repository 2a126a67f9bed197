import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../controls/button';
import type { IconName } from '../primitives/icon';
import { IconTile } from '../primitives/icon-tile';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';
import type { StatusTone } from '../theme/tones';
import { useAnnouncement } from './use-announcement';

type EmptyStateAction = Action & { isBusy?: boolean };

type EmptyStateProps = {
  icon: IconName;
  tone?: StatusTone;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
};

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  useAnnouncement(tone === 'error' ? title : undefined);

  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" size="medium" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 356,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { gap: spacing.sm, minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
});
