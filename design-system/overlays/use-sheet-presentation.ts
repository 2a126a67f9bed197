import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

type SheetPresentation = { modalRef: RefObject<BottomSheetModal | null>; handleDismiss: () => void };

/** Drives the imperative modal from `isOpen`. `onClose` is called only when the user closes the sheet. */
export function useSheetPresentation(isOpen: boolean, onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal?.present();

    return () => {
      // Calling `dismiss` on a dismissed modal prevents its next `present`.
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  const handleBackPress = useEffectEvent((): boolean => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  // A sheet is rendered above the navigator, so it would stay open over the next route.
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => handleBlur()) : undefined),
    [isOpen, navigation],
  );

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return { modalRef, handleDismiss };
}
