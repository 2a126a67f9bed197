import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { CameraPermission } from '../device/device-adapters';
import { useAppServices } from '../services/services-context';

type CameraAccess = {
  /** Null until the system has reported it. */
  permission: CameraPermission | null;
  /** False without permission, while another screen is on top, and while the app is in the background. */
  canRunCamera: boolean;
};

/** Requests the camera permission on mount, and reads it again when the user returns from Settings. */
export function useCameraAccess(): CameraAccess {
  const { scanner } = useAppServices().device;
  const isScreenFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(() => focusManager.isFocused());
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    // Android reports an expired one-time grant as denied, although it can be requested again.
    async function ensurePermission(): Promise<void> {
      const currentPermission = await scanner.getPermission();
      setPermission(currentPermission);
      if (currentPermission !== 'granted') setPermission(await scanner.requestPermission());
    }

    void ensurePermission();
    return focusManager.subscribe((isActive) => {
      setIsAppActive(isActive);
      if (isActive) void scanner.getPermission().then(setPermission);
    });
  }, [scanner]);

  return { permission, canRunCamera: permission === 'granted' && isScreenFocused && isAppActive };
}
