import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

type AccessibilitySettings = { isMotionReduced: boolean; isScreenReaderEnabled: boolean };

const SETTING_READERS = {
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
  screenReaderChanged: () => AccessibilityInfo.isScreenReaderEnabled(),
};

const AccessibilitySettingsContext = createContext<AccessibilitySettings>({
  isMotionReduced: false,
  isScreenReaderEnabled: false,
});

export function AccessibilitySettingsProvider({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useSystemSetting('reduceMotionChanged');
  const isScreenReaderEnabled = useSystemSetting('screenReaderChanged');
  const settings = useMemo(
    () => ({ isMotionReduced, isScreenReaderEnabled }),
    [isMotionReduced, isScreenReaderEnabled],
  );

  return <AccessibilitySettingsContext value={settings}>{children}</AccessibilitySettingsContext>;
}

export function useAccessibilitySettings(): AccessibilitySettings {
  return use(AccessibilitySettingsContext);
}

function useSystemSetting(eventName: keyof typeof SETTING_READERS): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    async function readInitialValue(): Promise<void> {
      if (await SETTING_READERS[eventName]()) setIsEnabled(true);
    }

    void readInitialValue();
    const subscription = AccessibilityInfo.addEventListener(eventName, setIsEnabled);
    return () => subscription?.remove();
  }, [eventName]);

  return isEnabled;
}
