import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Keeps a focused field above the screen's footer, which rises with the keyboard. */
const KEYBOARD_CLEARANCE = 200;

/** The `renderScrollComponent` of a list whose rows have text fields. */
export function KeyboardAwareListScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}
