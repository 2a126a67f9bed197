import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MessageLayout } from '../feedback/message-layout';
import { MESSAGE_ICONS } from '../feedback/message-tones';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { ThemeOverride, useTheme } from '../theme/theme';
import { durationsMs, radii, shadows, spacing } from '../theme/tokens';
import { useToast, type ToastOptions } from './toast-provider';

export function Toast({ message, tone = 'info', action }: ToastOptions): ReactElement {
  const { colors } = useTheme();
  const { hideToast } = useToast();

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.medium)}
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <ThemeOverride scheme="dark">
        <MessageLayout
          role={tone === 'error' ? 'alert' : 'status'}
          icon={<Icon name={MESSAGE_ICONS[tone]} tone={tone} />}
          action={action && { label: action.label, onPress: runAction }}
        >
          <Text>{message}</Text>
        </MessageLayout>
      </ThemeOverride>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 480,
    padding: spacing.lg,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
