import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EdgeFade } from '../primitives/edge-fade';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

const FADE_WIDTH = spacing.xxxl;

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
    <View style={[styles.scrolling, { marginHorizontal: -overflowWidth }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          gap: spacing.sm,
          paddingLeft: overflowWidth,
          paddingRight: isInset ? FADE_WIDTH : gutter,
        }}
      >
        {children}
      </ScrollView>
      {isInset && <EdgeFade width={FADE_WIDTH} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scrolling: { overflow: 'hidden' },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
