import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BasePressable, type BasePressableProps } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, sizes } from '../theme/tokens';
import type { Tone } from '../theme/tones';

type IconButtonVariant = 'plain' | 'tonal' | 'filled' | 'overlay';

const VARIANTS: Record<IconButtonVariant, { tone: Tone; background?: ColorName }> = {
  plain: { tone: 'accent' },
  tonal: { tone: 'accent', background: 'accentTint' },
  filled: { tone: 'onAccent', background: 'accent' },
  overlay: { tone: 'onDark', background: 'overlay' },
};

type IconButtonProps = Omit<BasePressableProps, 'style' | 'children' | 'feedback' | 'isBusy'> & {
  icon: IconName;
  label: string;
  variant?: IconButtonVariant;
  shape?: 'round' | 'square';
  /** `small` reduces the icon but not the target. `large` matches the height of a search field. */
  size?: 'small' | 'medium' | 'large';
  tone?: Tone;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  shape = 'round',
  size = 'medium',
  tone = VARIANTS[variant].tone,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background } = VARIANTS[variant];

  return (
    <BasePressable
      aria-label={label}
      {...pressableProps}
      style={[
        styles.button,
        styles[shape],
        size === 'large' && styles.large,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} tone={tone} size={size === 'small' ? 'md' : 'lg'} />
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.searchField, minHeight: sizes.searchField },
  round: { borderRadius: radii.full },
  square: { borderRadius: radii.control },
});
