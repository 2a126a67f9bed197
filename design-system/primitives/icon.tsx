import type { ReactElement } from 'react';
import { Text } from 'react-native';

import glyphMap from '../../assets/fonts/Ionicons-Subset.json';
import { useTheme } from '../theme/theme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/tones';
import { ICON_FONT_FAMILY } from '../theme/typography';

const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 } as const;

/** To add an icon, list it in `dev/icons/icon-names.ts` and run `npm run generate:icons`. */
export type IconName = keyof typeof glyphMap;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZES; tone?: Tone };

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 'md', tone = 'default' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: ICON_FONT_FAMILY,
        fontSize: ICON_SIZES[size],
        color: colors[TONE_COLOR_NAMES[tone]],
      }}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}
