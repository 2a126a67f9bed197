import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { useLayout } from '../theme/use-layout';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'plain' | 'destructive';

const VARIANTS: Record<ButtonVariant, { tone: Tone; background?: ColorName; border?: ColorName }> = {
  primary: { tone: 'onAccent', background: 'accent' },
  tonal: { tone: 'accent', background: 'accentTint' },
  outline: { tone: 'accent', background: 'surface', border: 'border' },
  plain: { tone: 'accent' },
  destructive: { tone: 'error', background: 'errorTint' },
};

export type Action = { label: string; onPress: () => void };

type ButtonProps = Action & {
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  icon?: IconName;
  /** The share of a `Row`. With large text, a wrapping row moves the button to its own line instead. */
  flex?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  flex,
  isBusy,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isCompact, isLargeText } = useLayout();
  const { tone, background, border } = VARIANTS[variant];

  return (
    <BasePressable
      aria-label={label}
      isBusy={isBusy}
      {...pressableProps}
      style={[
        styles.button,
        styles[size],
        size === 'large' && !isCompact && styles.widePadding,
        isLargeText
          ? { flexGrow: flex, flexShrink: flex }
          : flex !== undefined && { flex, paddingHorizontal: spacing.sm },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} tone={tone} size={size === 'large' ? 'md' : 'sm'} />}
        <Text variant={size === 'large' ? 'heading' : 'body'} weight="semibold" tone={tone} align="center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner tone={tone} />
        </View>
      )}
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.largeControl },
  medium: { minHeight: sizes.touchTarget },
  widePadding: { paddingHorizontal: spacing.xl },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
