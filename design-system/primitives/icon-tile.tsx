import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
import { TINT_COLOR_NAMES, type StatusTone } from '../theme/tones';
import { Icon, type IconName } from './icon';

const ICON_SIZES = { small: 'md', medium: 'lg', large: 'xl' } as const;

type IconTileProps = { icon: IconName; tone?: StatusTone; size?: keyof typeof ICON_SIZES };

export function IconTile({ icon, tone = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[TINT_COLOR_NAMES[tone]] }]}>
      <Icon name={icon} tone={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: radii.tile },
  medium: { width: 44, height: 44, borderRadius: radii.tile },
  large: { width: 76, height: 76, borderRadius: radii.sheet },
});
