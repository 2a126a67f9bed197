import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { IsInsideTextContext, Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import type { TextVariant } from '../theme/typography';
import type { Action } from './button';

type TextLinkProps = Action & {
  icon?: IconName;
  variant?: TextVariant;
  tone?: Tone;
  role?: 'button' | 'link';
  isDisabled?: boolean;
  'aria-label'?: string;
};

/** Has a full touch target on its own. Inside a `Text` it flows with the sentence instead. */
export function TextLink({
  label,
  icon,
  variant,
  tone = 'accent',
  role = 'button',
  isDisabled,
  ...pressProps
}: TextLinkProps): ReactElement {
  if (use(IsInsideTextContext)) {
    return (
      <Text role={role} variant={variant} weight="medium" tone={tone} disabled={isDisabled} {...pressProps}>
        {label}
      </Text>
    );
  }

  return (
    <BasePressable role={role} aria-label={label} isDisabled={isDisabled} {...pressProps} style={styles.link}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant={variant} weight="medium" tone={tone}>
        {label}
      </Text>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    // A label shorter than the touch target still ends at the trailing edge.
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
