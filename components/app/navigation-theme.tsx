import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useTheme } from '@/design-system';

/** Applies the app's colors to the navigators, the status bar and the window behind them. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();

  const theme = useMemo(
    (): Theme => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
