export { DesignSystemProvider } from './design-system-provider';

export { FONT_ASSETS } from './theme/font-assets';
export { ThemeOverride, useTheme } from './theme/theme';
export { durationsMs, radii, sizes, spacing } from './theme/tokens';
export type { StatusTone } from './theme/tones';
export { FONT_FAMILIES } from './theme/typography';
export { useLayout } from './theme/use-layout';
export { useStackOptions } from './theme/use-stack-options';

export { BrandMark } from './primitives/brand-mark';
export { Divider } from './primitives/divider';
export { Column, Row } from './primitives/flex';
export { Icon, type IconName } from './primitives/icon';
export { IconTile } from './primitives/icon-tile';
export { Spinner } from './primitives/spinner';
export { Text } from './primitives/text';
export { Touchable } from './primitives/touchable';

export { Button, type Action } from './controls/button';
export { Chip } from './controls/chip';
export { ChipGroup } from './controls/chip-group';
export { IconButton } from './controls/icon-button';
export { SearchField, SearchFieldButton } from './controls/search-field';
export { SegmentedControl } from './controls/segmented-control';
export { Stepper } from './controls/stepper';
export { TextField } from './controls/text-field';
export { TextLink } from './controls/text-link';

export { Badge } from './feedback/badge';
export { Banner } from './feedback/banner';
export { EmptyState } from './feedback/empty-state';
export { Notice } from './feedback/notice';
export { Skeleton } from './feedback/skeleton';
export { useAnnouncement } from './feedback/use-announcement';

export { Card } from './lists/card';
export { ListGroup, ListGroupItem } from './lists/list-group';
export { ListRow } from './lists/list-row';
export { RadioRow } from './lists/radio-row';
export { SwipeToRemove } from './lists/swipe-to-remove';
export { SwitchRow } from './lists/switch-row';
export { ValueRow } from './lists/value-row';

export { RefreshControl } from './layout/refresh-control';
export { Screen } from './layout/screen';
export { ScreenTitle } from './layout/screen-title';
export { ScrollableContent } from './layout/scrollable-content';
export { Section } from './layout/section';
export { SplitView } from './layout/split-view';
export { useContentPadding } from './layout/use-content-padding';

export { ConfirmDialog } from './overlays/confirm-dialog';
export { OverlayHost } from './overlays/overlay-host';
export { Sheet } from './overlays/sheet';
export { useToast } from './overlays/toast-provider';
