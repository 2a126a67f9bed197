import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';

type DividerProps = { orientation?: 'horizontal' | 'vertical' };

export function Divider({ orientation = 'horizontal' }: DividerProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles[orientation], { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: 1 },
  vertical: { alignSelf: 'stretch', width: 1 },
});
