import { type ReactElement, useEffect } from 'react';

import type { ScannerAdapter, ScannerViewProps } from '@/lib/device/device-adapters';

import { CameraScene } from './camera-scene';
import type { FakeDeviceStore } from './fake-device-state';

export type FakeScannerControls = {
  /** Emits one camera frame that contains `code`. Throws if the camera is not mounted. */
  emitScannedCode: (code: string) => void;
  isCameraMounted: () => boolean;
  isTorchOn: () => boolean;
};

type FakeScanner = { adapter: ScannerAdapter; controls: FakeScannerControls };

export function createFakeScanner(store: FakeDeviceStore): FakeScanner {
  let mountedProps: ScannerViewProps | null = null;

  function ScannerView(props: ScannerViewProps): ReactElement {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);

    return <CameraScene />;
  }

  const adapter: ScannerAdapter = {
    ScannerView,
    getPermission: async () => store.getState().cameraPermission,
    async requestPermission() {
      const { cameraPermission, cameraPermissionAnswer } = store.getState();
      if (cameraPermission !== 'undetermined') return cameraPermission;
      store.setState({ cameraPermission: cameraPermissionAnswer });
      return cameraPermissionAnswer;
    },
  };

  const controls: FakeScannerControls = {
    emitScannedCode(code) {
      if (!mountedProps) throw new Error(`Camera is not mounted: code=${code}`);
      mountedProps.onCodeScanned(code);
    },
    isCameraMounted: () => mountedProps !== null,
    isTorchOn: () => mountedProps?.isTorchOn ?? false,
  };

  return { adapter, controls };
}
