import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const WIDE_LAYOUT_MIN_WIDTH = 768;
/** Excludes a phone in landscape. */
const WIDE_LAYOUT_MIN_HEIGHT = 500;
const REGULAR_LAYOUT_MIN_WIDTH = 360;
const LARGE_TEXT_MIN_SCALE = 1.3;

type Layout = {
  isWide: boolean;
  /** True if the window is too narrow, or the text too large, for the regular phone layout. */
  isCompact: boolean;
  isLargeText: boolean;
  gutter: number;
  width: number;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH && height >= WIDE_LAYOUT_MIN_HEIGHT;
  const isLargeText = fontScale >= LARGE_TEXT_MIN_SCALE;
  return {
    isWide,
    isCompact: isLargeText || width < REGULAR_LAYOUT_MIN_WIDTH,
    isLargeText,
    gutter: isWide ? spacing.xl : spacing.lg,
    width,
  };
}
