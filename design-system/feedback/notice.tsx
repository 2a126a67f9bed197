import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/button';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { TINT_COLOR_NAMES } from '../theme/tones';
import { MessageLayout } from './message-layout';
import { MESSAGE_ICONS, type MessageTone } from './message-tones';
import { useAnnouncement } from './use-announcement';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: MessageTone;
  variant?: 'tinted' | 'plain';
  icon?: IconName;
  action?: Action;
};

export function Notice({
  message,
  title,
  tone = 'info',
  variant = 'tinted',
  icon = MESSAGE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      style={variant === 'tinted' && [styles.tinted, { backgroundColor: colors[TINT_COLOR_NAMES[tone]] }]}
    >
      <MessageLayout
        role={isError ? 'alert' : 'status'}
        icon={<Icon name={icon} size="sm" tone={tone} />}
        action={action}
      >
        {title ? (
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight={variant === 'plain' ? 'medium' : 'regular'} tone={tone}>
          {message}
        </Text>
      </MessageLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  tinted: { padding: spacing.md, borderRadius: radii.tile },
});
