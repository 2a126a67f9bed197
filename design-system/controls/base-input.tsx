import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE, typography } from '../theme/typography';

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

export const IsInsideSheetContext = createContext(false);

// The library declares its ref as gesture-handler's wrapper, but forwards React Native's `TextInput`.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseInputProps>;

/** A sheet avoids the keyboard only for its own input component, so that one is used inside a `Sheet`. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : TextInput;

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
  // The surrounding field draws the focus indicator.
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
});
