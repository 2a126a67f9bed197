import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../primitives/divider';
import { Column } from '../primitives/flex';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme';
import { useLayout } from '../theme/use-layout';

type Placeholder = { icon: IconName; message: string };

type SplitViewProps = {
  list: ReactNode;
  detail: ReactNode;
  /** Fills the pane while there is no `detail`. */
  placeholder: Placeholder;
};

/** Shows `detail` beside `list` in a wide layout only. `list` stays mounted when the device rotates. */
export function SplitView({ list, detail, placeholder }: SplitViewProps): ReactElement {
  const { colors } = useTheme();
  const { isWide } = useLayout();

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && (
        <>
          <Divider orientation="vertical" />
          <View style={styles.fill}>{detail ?? <DetailPlaceholder {...placeholder} />}</View>
        </>
      )}
    </View>
  );
}

function DetailPlaceholder({ icon, message }: Placeholder): ReactElement {
  return (
    <Column flex={1} align="center" justify="center" gap="md" padding="xxxl">
      <Icon name={icon} size="xl" tone="secondary" />
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  listPane: { width: '49%', minWidth: 368, maxWidth: 440 },
  fill: { flex: 1 },
});
