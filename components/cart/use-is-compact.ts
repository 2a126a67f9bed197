import { useLayout } from '@/design-system';

const REGULAR_LAYOUT_MIN_WIDTH = 360;

/** True if the window is too narrow, or the text too large, for the cart's regular layout. */
export function useIsCompact(): boolean {
  const { isLargeText, width } = useLayout();
  return isLargeText || width < REGULAR_LAYOUT_MIN_WIDTH;
}
