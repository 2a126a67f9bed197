import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

type ChipGroupProps = {
  /** Scrolls in one line that extends over the screen's gutter, instead of wrapping. */
  isScrollable?: boolean;
  /** Keeps a scrollable group inside the gutter, as a centered form requires. */
  isInset?: boolean;
  children: ReactNode;
};

export function ChipGroup({ isScrollable, isInset, children }: ChipGroupProps): ReactElement {
  const { gutter } = useLayout();
  const overflowWidth = isInset ? 0 : gutter;
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -overflowWidth }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: overflowWidth }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
