import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAccessibilitySettings } from '../theme/accessibility-settings';
import { useTheme } from '../theme/theme';
import { radii, type Radius } from '../theme/tokens';
import { typography } from '../theme/typography';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue; radius?: Radius };

export function Skeleton({
  width = '100%',
  height = typography.body.fontSize,
  radius = 'badge',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const { isMotionReduced } = useAccessibilitySettings();

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
