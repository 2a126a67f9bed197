import { spacing, useLayout } from '@/design-system';

const MAX_BANNER_WIDTH = 340;

/** Returns the width of a wide carousel item, which leaves the edge of the next one visible. */
export function useBannerWidth(): number {
  const { width, gutter } = useLayout();
  return Math.min(width - 2 * gutter - spacing.xxl, MAX_BANNER_WIDTH);
}
