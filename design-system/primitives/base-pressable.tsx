import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAccessibilitySettings } from '../theme/accessibility-settings';
import { useTheme } from '../theme/theme';
import { durationsMs } from '../theme/tokens';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type BasePressableProps = Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPressIn' | 'onPressOut'
> & {
  /** `scale` suits buttons and cards; `highlight` suits full-width rows. */
  feedback?: 'scale' | 'highlight';
  isDisabled?: boolean;
  /** Ignores presses without dimming the content. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function BasePressable({
  feedback = 'scale',
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}: BasePressableProps): ReactElement {
  const { colors } = useTheme();
  const { isMotionReduced } = useAccessibilitySettings();
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle =
    feedback === 'scale' ? { opacity: PRESSED_OPACITY } : { backgroundColor: colors.surfaceVariant };
  const scaleStyle = {
    transform: [{ scale: isPressed ? PRESSED_SCALE : 1 }],
    transitionProperty: 'transform',
    transitionDuration: `${durationsMs.fast}ms`,
  } as const;

  return (
    <AnimatedPressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        feedback === 'scale' && !isMotionReduced && scaleStyle,
        isPressed && pressedStyle,
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
