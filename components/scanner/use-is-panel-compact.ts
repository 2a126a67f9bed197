import { useLayout } from '@/design-system';

const REGULAR_PANEL_MIN_WIDTH = 360;

export function useIsPanelCompact(): boolean {
  const { width, isLargeText } = useLayout();
  return isLargeText || width < REGULAR_PANEL_MIN_WIDTH;
}
