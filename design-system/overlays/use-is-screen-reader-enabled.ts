import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    async function readInitialState(): Promise<void> {
      if (await AccessibilityInfo.isScreenReaderEnabled()) setIsEnabled(true);
    }

    void readInitialState();
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);

  return isEnabled;
}
