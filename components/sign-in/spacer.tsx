import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes a share of a screen's free height, and none when the content has to scroll. */
export function Spacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({ spacer: { flexGrow: 1 } });
