import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';

export const GRID_CELL_PADDING = spacing.md / 2;

/** Lays `children` out in equal columns. A child with `flex={1}` fills its cell. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_CELL_PADDING },
  cell: { flexDirection: 'row', padding: GRID_CELL_PADDING },
});
