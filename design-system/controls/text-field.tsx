import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../feedback/notice';
import { Column, Row } from '../primitives/flex';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { BaseInput } from './base-input';
import { IconButton } from './icon-button';
import type { InputProps } from './sheet-input';
import { useFocusState } from './use-focus-state';

type TextFieldProps = Omit<InputProps, 'style' | 'secureTextEntry'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field whose error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  /** Formatted text, such as "12 / 500". */
  counter?: string;
  /** Masks the text and adds a reveal toggle with these labels. */
  secure?: { showLabel: string; hideLabel: string };
  prefix?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  counter,
  secure,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = isInvalid ? colors.error : validBorderColor;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          { backgroundColor: colors.surface, borderColor, outlineColor: borderColor },
        ]}
      >
        {prefix !== undefined && (
          <View aria-hidden style={styles.prefix}>
            <Text weight="medium">{prefix}</Text>
          </View>
        )}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secure && !isRevealed}
          {...inputProps}
          {...focusHandlers}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            prefix !== undefined && styles.afterPrefix,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        {secure && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? secure.hideLabel : secure.showLabel}
            size="large"
            tone="secondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <SupportingText error={error} hint={hint} counter={counter} />
    </Column>
  );
}

function SupportingText({
  error,
  hint,
  counter,
}: Pick<TextFieldProps, 'error' | 'hint' | 'counter'>): ReactElement | null {
  if (!error && !hint && !counter) return null;

  return (
    <Row gap="sm" align="start">
      <Column flex={1}>
        {error ? (
          <Notice tone="error" variant="plain" message={error} />
        ) : (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {counter ? (
        <Text variant="caption" tone="secondary" flex={0}>
          {counter}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.largeControl,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: 112, maxHeight: 224, textAlignVertical: 'top' },
  prefix: { paddingLeft: spacing.md },
  afterPrefix: { paddingHorizontal: spacing.sm },
  trailing: { paddingRight: spacing.md },
});
