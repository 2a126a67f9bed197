import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';

/** Fades the right edge of scrolling content with a shadow. The parent has to hide its overflow. */
export function EdgeFade({ width }: { width: number }): ReactElement {
  const { colors } = useTheme();
  const boxShadow = `0 0 ${width / 2}px ${width / 2}px ${colors.background}`;

  return <View style={[styles.fade, { boxShadow }]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: '-50%', bottom: '-50%', right: -1, width: 1, pointerEvents: 'none' },
});
