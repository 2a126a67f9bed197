import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { BasePressable } from '../primitives/base-pressable';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

type SwipeToRemoveProps = {
  label: string;
  isDisabled?: boolean;
  onRemove: () => void;
  children: ReactNode;
};

/**
 * A swipe to the left reveals a remove button. A screen reader cannot swipe, so `children` must offer
 * removal too. In a recycling list, give this component the item's `key`.
 */
export function SwipeToRemove({ label, isDisabled, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeRow(): void {
    swipeableRef.current?.close();
    onRemove();
  }

  function renderRemoveButton(): ReactElement {
    return (
      <BasePressable
        aria-label={label}
        isDisabled={isDisabled}
        onPress={removeRow}
        style={[styles.button, { backgroundColor: colors.error }]}
      >
        <Icon name="trash-outline" tone="onAccent" />
        <Text variant="caption" weight="semibold" tone="onAccent">
          {label}
        </Text>
      </BasePressable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 88,
    paddingHorizontal: spacing.md,
  },
});
