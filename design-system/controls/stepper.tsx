import { useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { FONT_FAMILIES, MAX_FONT_SCALE, typography } from '../theme/typography';
import { BaseInput } from './base-input';
import { IconButton } from './icon-button';
import { useFocusState } from './use-focus-state';

// Every digit of IBM Plex Sans is 0.6 em wide.
const DIGIT_WIDTH = typography.heading.fontSize * 0.6;
const CARET_WIDTH = 3;
const MAX_VISIBLE_DIGITS = 7;

type StepperProps = {
  text: string;
  unit?: string;
  /** `done` titles the button above the iOS number pad, which has no return key. */
  labels: { input: string; increment: string; decrement: string; done?: string };
  onChangeText: (text: string) => void;
  /** Called once when editing ends, by the return key or by loss of focus. */
  onCommit: () => void;
  onIncrement: () => void;
  onDecrement: () => void;
  canIncrement?: boolean;
  canDecrement?: boolean;
  size?: 'large' | 'medium';
  isLocked?: boolean;
};

export function Stepper(props: StepperProps): ReactElement {
  return props.isLocked ? <LockedStepper {...props} /> : <EditableStepper {...props} />;
}

function LockedStepper({ text, unit, labels, size = 'medium' }: StepperProps): ReactElement {
  const { colors } = useTheme();
  const valueText = unit ? `${text} ${unit}` : text;

  return (
    <View
      accessible
      aria-label={`${labels.input}, ${valueText}`}
      style={[styles.stepper, styles[size], styles.locked, { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name="lock-closed" size="xs" tone="secondary" />
      <Text variant="heading" tone="secondary">
        {valueText}
      </Text>
    </View>
  );
}

function EditableStepper({
  text,
  unit,
  labels,
  onChangeText,
  onCommit,
  onIncrement,
  onDecrement,
  canIncrement = true,
  canDecrement = true,
  size = 'medium',
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const { isFocused, focusHandlers } = useFocusState({ onBlur: () => onCommit() });

  return (
    <View
      style={[
        styles.stepper,
        styles[size],
        isFocused && styles.outlined,
        { backgroundColor: colors.surfaceVariant, outlineColor: colors.accent },
      ]}
    >
      <IconButton
        icon="remove"
        label={labels.decrement}
        size="small"
        tone="default"
        isDisabled={!canDecrement}
        onPress={onDecrement}
      />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.value}
      >
        <BaseInput
          ref={inputRef}
          aria-label={labels.input}
          value={text}
          onChangeText={onChangeText}
          inputMode="numeric"
          enterKeyHint="done"
          inputAccessoryViewButtonLabel={labels.done}
          selectTextOnFocus
          {...focusHandlers}
          style={[styles.input, { width: getInputWidth(text, fontScale) }]}
        />
        {unit ? <Text variant="heading">{unit}</Text> : null}
      </Pressable>
      <IconButton
        icon="add"
        label={labels.increment}
        size="small"
        tone="default"
        isDisabled={!canIncrement}
        onPress={onIncrement}
      />
    </View>
  );
}

function getInputWidth(text: string, fontScale: number): number {
  const digitCount = Math.min(Math.max(text.length, 1), MAX_VISIBLE_DIGITS);
  return digitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + CARET_WIDTH;
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', minWidth: 142, borderRadius: radii.control },
  large: { minHeight: sizes.largeControl },
  medium: { minHeight: sizes.touchTarget },
  locked: { justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  outlined: { outlineStyle: 'solid', outlineWidth: 2 },
  value: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
  },
  input: { minHeight: sizes.touchTarget, textAlign: 'center', fontFamily: FONT_FAMILIES.semibold },
});
