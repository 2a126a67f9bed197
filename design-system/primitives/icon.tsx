import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/theme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';

const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 } as const;

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; tone?: Tone };

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 'md', tone = 'default' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[TONE_COLOR_NAMES[tone]]} />;
}
