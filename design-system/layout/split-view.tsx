import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../primitives/divider';
import { useTheme } from '../theme/theme';
import { useLayout } from '../theme/use-layout';

type SplitViewProps = { list: ReactNode; detail: ReactNode };

/** Shows `detail` beside `list` in a wide layout only. `list` stays mounted when the device rotates. */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const { colors } = useTheme();
  const { isWide } = useLayout();

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && (
        <>
          <Divider orientation="vertical" />
          <View style={styles.fill}>{detail}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: '38%', minWidth: 368, maxWidth: 440 },
  fill: { flex: 1 },
});
