import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useContentPadding } from './use-content-padding';

/** Pads and scrolls what a `Screen` shows in place of its list, such as an empty state. */
export function ScrollableContent({ children }: PropsWithChildren): ReactElement {
  const padding = useContentPadding();

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, flexGrow: 1 }}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
