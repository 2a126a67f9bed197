import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, typography } from '../theme/typography';
import { IsInsideSheetContext, SheetInput, type InputProps } from './sheet-input';

/** A sheet avoids the keyboard only for its own input component, so that one is used inside a `Sheet`. */
export function BaseInput({ style, ...inputProps }: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = use(IsInsideSheetContext) ? SheetInput : TextInput;

  return (
    <Input
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
});
