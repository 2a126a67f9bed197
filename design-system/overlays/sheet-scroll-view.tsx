import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { useContentPadding } from '../layout/use-content-padding';
import { spacing } from '../theme/tokens';

type SheetScrollViewProps = {
  bottomInset: number;
  onContentLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

export function SheetScrollView({
  bottomInset,
  onContentLayout,
  children,
}: SheetScrollViewProps): ReactElement {
  const padding = useContentPadding();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // The keyboard reduces the viewport of a tall sheet, and the library does not scroll in response.
  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + spacing.xxl - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        onLayout={onContentLayout}
        style={[padding, { gap: spacing.md, paddingBottom: padding.paddingBottom + bottomInset }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
