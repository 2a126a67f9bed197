import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

type ColorScheme = 'light' | 'dark';
type Theme = { colors: Colors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };

const SchemeOverrideContext = createContext<ColorScheme | null>(null);

type ThemeOverrideProps = { scheme: ColorScheme; children: ReactNode };

export function ThemeOverride({ scheme, children }: ThemeOverrideProps): ReactElement {
  return <SchemeOverrideContext value={scheme}>{children}</SchemeOverrideContext>;
}

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const scheme = use(SchemeOverrideContext) ?? systemScheme;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
