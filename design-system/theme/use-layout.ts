import { useWindowDimensions } from 'react-native';

import { spacing } from './tokens';

const WIDE_LAYOUT_MIN_WIDTH = 768;
const LARGE_TEXT_MIN_SCALE = 1.3;

type Layout = { isWide: boolean; gutter: number; width: number; isLargeText: boolean };

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  return {
    isWide,
    gutter: isWide ? spacing.xl : spacing.lg,
    width,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
