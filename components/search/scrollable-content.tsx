import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useContentPadding } from '@/design-system';

/** Keeps content that is not a list reachable while the keyboard covers half of the screen. */
export function ScrollableContent({ children }: PropsWithChildren): ReactNode {
  const padding = useContentPadding();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
