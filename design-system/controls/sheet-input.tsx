import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  createContext,
  startTransition,
  useOptimistic,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const IsInsideSheetContext = createContext(false);

// The library declares its ref as gesture-handler's wrapper, but forwards React Native's `TextInput`.
const LibraryInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * The sheet's portal delivers a new `value` one render late, which makes a controlled input drop
 * characters. The typed text is therefore shown optimistically until the pending renders have committed.
 */
export function SheetInput({ value, onChangeText, ...inputProps }: InputProps): ReactElement {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChangeText(text: string): void {
    if (value !== undefined) startTransition(() => setOptimisticValue(text));
    onChangeText?.(text);
  }

  return <LibraryInput {...inputProps} value={optimisticValue} onChangeText={handleChangeText} />;
}
