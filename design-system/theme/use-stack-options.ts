import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from './theme';
import { FONT_FAMILIES, typography } from './typography';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    contentStyle: { backgroundColor: colors.background },
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: colors.text,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: typography.heading.fontSize,
    },
  };
}
