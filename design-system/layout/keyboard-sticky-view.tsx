import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

type KeyboardStickyViewProps = ViewProps & {
  /** The safe-area inset below the content, which the keyboard may cover. */
  bottomInset: number;
};

/**
 * Moves a view at the bottom of a screen above the keyboard. Unlike the library's component, it does
 * not move down if the keyboard is lower than the tab bar, as the bar of a hardware keyboard is.
 */
export function KeyboardStickyView({
  bottomInset,
  style,
  ...viewProps
}: KeyboardStickyViewProps): ReactElement {
  const bottomOffset = bottomInset + (use(BottomTabBarHeightContext) ?? 0);
  const { height: negativeKeyboardHeight } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(negativeKeyboardHeight.get() + bottomOffset, 0) }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
