import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BasePressable } from '../primitives/base-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { sizes, spacing } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import type { Action } from './button';

type TextLinkProps = Action & {
  icon?: IconName;
  variant?: TextVariant;
  role?: 'button' | 'link';
  isDisabled?: boolean;
  'aria-label'?: string;
};

export function TextLink({
  label,
  icon,
  variant,
  role = 'button',
  ...pressableProps
}: TextLinkProps): ReactElement {
  return (
    <BasePressable role={role} aria-label={label} {...pressableProps} style={styles.link}>
      {icon && <Icon name={icon} size="sm" tone="accent" />}
      <Text variant={variant} weight="medium" tone="accent">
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
