import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing, useLayout } from '@/design-system';

type CarouselProps = { label: string; itemWidth: number; children: ReactNode };

/** Scrolls its children horizontally from screen edge to screen edge, and snaps to each. */
export function Carousel({ label, itemWidth, children }: CarouselProps): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      aria-label={label}
      horizontal
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth + spacing.md}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: gutter, paddingBottom: spacing.xxs }}
    >
      {Children.map(children, (child) => (
        <View style={{ flexDirection: 'row', width: itemWidth }}>{child}</View>
      ))}
    </ScrollView>
  );
}
