import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { useTheme } from '../theme/theme';
import { radii, shadows, spacing, type Spacing } from '../theme/tokens';

type CardProps = Omit<ViewProps, 'style'> & {
  padding?: Spacing;
  gap?: Spacing;
  flex?: number;
  onPress?: () => void;
};

export function Card({
  padding = 'lg',
  gap = 'none',
  flex,
  onPress,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const style = {
    flex,
    gap: spacing[gap],
    padding: spacing[padding],
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };

  if (!onPress) {
    return (
      <View {...viewProps} style={style}>
        {children}
      </View>
    );
  }

  return (
    <BasePressable {...viewProps} onPress={onPress} style={style}>
      {children}
    </BasePressable>
  );
}
