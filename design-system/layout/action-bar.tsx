import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../primitives/divider';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/use-layout';
import { contentWidthStyles, type ContentWidth } from './content-width';

type ActionBarProps = { bottomInset: number; width?: ContentWidth; children: ReactNode };

export function ActionBar({ bottomInset, width = 'full', children }: ActionBarProps): ReactElement {
  const { colors } = useTheme();
  const { gutter } = useLayout();

  return (
    <View style={{ paddingBottom: bottomInset, backgroundColor: colors.surface }}>
      <Divider />
      <View style={[styles.content, contentWidthStyles[width], { paddingHorizontal: gutter }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.md },
});
