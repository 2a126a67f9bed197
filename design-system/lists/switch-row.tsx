import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled' | 'isBusy'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the control; the native switch only displays its state. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onDark}
            trackColor={{ false: colors.controlBorder, true: colors.accent }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
