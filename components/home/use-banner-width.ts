import { spacing, useLayout } from '@/design-system';

const MIN_BANNER_WIDTH = 320;

/** Returns the width of a wide carousel item, which leaves the edge of the next one visible. */
export function useBannerWidth(): number {
  const { isWide, width, gutter } = useLayout();
  // In a wide layout the items end at the gutter, in line with the grids below them.
  const nextItemVisibleWidth = isWide ? gutter - spacing.md : spacing.xxl;
  const availableWidth = width - gutter - nextItemVisibleWidth;
  const visibleCount = Math.max(1, Math.floor(availableWidth / MIN_BANNER_WIDTH));
  return availableWidth / visibleCount - spacing.md;
}
