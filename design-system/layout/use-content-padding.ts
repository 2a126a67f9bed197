import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

type ContentPadding = { paddingHorizontal: number; paddingTop: number; paddingBottom: number };

/** Returns the padding of a scrollable `Screen`, for the `contentContainerStyle` of a list. */
export function useContentPadding(): ContentPadding {
  const { gutter } = useLayout();
  return { paddingHorizontal: gutter, paddingTop: spacing.sm, paddingBottom: spacing.xl };
}
