import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, type Radius } from '../theme/tokens';
import { BasePressable, type BasePressableProps } from './base-pressable';

type TouchableProps = Omit<BasePressableProps, 'style'> & { flex?: number; radius?: Radius };

/** Makes any content pressable. The default `role` is `button`. */
export function Touchable({ flex, radius, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <BasePressable
      {...pressableProps}
      style={[styles.target, { flex, borderRadius: radius && radii[radius] }]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
