import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';

type EdgeFadeProps = { edge: 'left' | 'right'; width: number };

/** Fades scrolling content into the background with a shadow. The parent has to hide its overflow. */
export function EdgeFade({ edge, width }: EdgeFadeProps): ReactElement {
  const { colors } = useTheme();
  const boxShadow = `0 0 ${width / 2}px ${width / 2}px ${colors.background}`;

  return <View style={[styles.fade, { [edge]: -1, boxShadow }]} />;
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: '-50%', bottom: '-50%', width: 1, pointerEvents: 'none' },
});
