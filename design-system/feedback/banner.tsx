import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../controls/button';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { ThemeOverride, useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { MessageLayout } from './message-layout';
import { useAnnouncement } from './use-announcement';

type BannerProps = { message: string; icon?: IconName; action?: Action };

export function Banner({ message, icon = 'cloud-offline-outline', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors.inverseSurface }]}>
      <ThemeOverride scheme="dark">
        <MessageLayout role="status" icon={<Icon name={icon} />} action={action}>
          <Text variant="caption">{message}</Text>
        </MessageLayout>
      </ThemeOverride>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
