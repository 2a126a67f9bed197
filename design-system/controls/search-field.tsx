import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { BaseInput } from './base-input';
import { IconButton } from './icon-button';
import type { InputProps } from './sheet-input';

type SharedProps = {
  placeholder: string;
  /** The accessible name. Defaults to `placeholder`. */
  label?: string;
  flex?: number;
};

type SearchFieldProps = Omit<InputProps, 'style'> &
  SharedProps & { value: string; onChangeText: (text: string) => void; clearLabel: string };

export function SearchField({ label, clearLabel, flex, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const { value, placeholder, onChangeText } = inputProps;

  return (
    <View style={[styles.field, { flex, backgroundColor: colors.surfaceVariant }]}>
      <Icon name="search" tone="secondary" />
      <BaseInput
        role="searchbox"
        aria-label={label ?? placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={clearLabel}
          size="small"
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

type SearchFieldButtonProps = SharedProps & { onPress: () => void };

export function SearchFieldButton({
  placeholder,
  label = placeholder,
  flex,
  onPress,
}: SearchFieldButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <BasePressable
      aria-label={label}
      onPress={onPress}
      style={[styles.field, styles.button, { flex, backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name="search" tone="secondary" />
      <Text variant="bodyLarge" tone="secondary" numberOfLines={1}>
        {placeholder}
      </Text>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.searchField,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  button: { gap: spacing.sm, paddingRight: spacing.sm },
});
