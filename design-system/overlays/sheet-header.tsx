import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Action } from '../controls/button';
import { TextLink } from '../controls/text-link';
import { TitleRow } from '../layout/title-row';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';

type SheetHeaderProps = {
  title: string;
  action?: Action;
  onLayout: (event: LayoutChangeEvent) => void;
};

export function SheetHeader({ title, action, onLayout }: SheetHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();

  return (
    <View onLayout={onLayout} style={{ paddingHorizontal: gutter }}>
      <View style={[styles.handle, { backgroundColor: colors.controlTrack }]} />
      <TitleRow title={title} variant="title">
        {action && <TextLink {...action} />}
      </TitleRow>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xxs,
    borderRadius: radii.full,
  },
});
