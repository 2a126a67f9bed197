import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

type ChipGroupProps = {
  /** Scrolls in one line that extends over the screen's gutter, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function ChipGroup({ isScrollable, children }: ChipGroupProps): ReactElement {
  const { gutter } = useLayout();
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
