import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, sizes, spacing, Text } from '@/design-system';

import { ConnectionBanner } from '../state/connection-banner';

type DetailScreenProps = {
  title: string;
  actions?: ReactNode;
  query: ComponentProps<typeof ConnectionBanner>['query'];
  /** True in the detail pane of a split view, which has no native header. */
  isEmbedded?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen that is either a route of its own or the detail pane beside its list. */
export function DetailScreen({
  title,
  actions,
  query,
  isEmbedded,
  footer,
  children,
}: DetailScreenProps): ReactNode {
  const header = isEmbedded ? (
    <View style={styles.paneHeader}>
      <Text role="heading" variant="title" flex={1}>
        {title}
      </Text>
      {actions}
    </View>
  ) : (
    <>
      <Stack.Screen options={{ title, headerRight: actions ? () => actions : undefined }} />
      <ConnectionBanner query={query} />
    </>
  );

  return (
    <Screen edges={isEmbedded ? ['top'] : []} width="detail" header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The last action's touch target extends into the gutter, which aligns its icon with the content.
  paneHeader: {
    marginRight: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
});
