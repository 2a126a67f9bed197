import { spacing, useLayout } from '@/design-system';

const MIN_BANNER_WIDTH = 320;

/** Returns the width of a wide carousel item, which leaves the edge of the next one visible. */
export function useBannerWidth(): number {
  const { width, gutter } = useLayout();
  const availableWidth = width - gutter - spacing.xxl;
  const visibleCount = Math.max(1, Math.floor(availableWidth / MIN_BANNER_WIDTH));
  return availableWidth / visibleCount - spacing.md;
}
