import { useState, type ReactNode } from 'react';

import { CameraPermissionState } from '@/components/scanner/camera-permission-state';
import { PickListSheet } from '@/components/scanner/pick-list-sheet';
import { ScannerLayout } from '@/components/scanner/scanner-layout';
import { ScannerPanel } from '@/components/scanner/scanner-panel';
import { ScannerToolbar } from '@/components/scanner/scanner-toolbar';
import { Viewfinder } from '@/components/scanner/viewfinder';
import { ConnectionBanner } from '@/components/state/connection-banner';
import { OverlayHost, ThemeOverride } from '@/design-system';
import { useCameraAccess } from '@/lib/scanner/use-camera-access';
import { useScanner } from '@/lib/scanner/use-scanner';
import { useScannerNavigation } from '@/lib/scanner/use-scanner-navigation';
import { useAppServices } from '@/lib/services/services-context';

export default function ScannerScreen(): ReactNode {
  const { ScannerView } = useAppServices().device.scanner;
  const { permission, canRunCamera } = useCameraAccess();
  const { closeScanner, openCart, openProduct } = useScannerNavigation();
  const scanner = useScanner(openProduct);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const camera = canRunCamera && (
    <ScannerView isTorchOn={isTorchOn} onCodeScanned={scanner.handleCameraCode} />
  );
  const viewfinder = canRunCamera && <Viewfinder scanner={scanner} />;
  const header = (
    <>
      <ScannerToolbar
        mode={scanner.mode}
        isTorchOn={isTorchOn}
        canUseTorch={permission === 'granted'}
        onChangeMode={scanner.setMode}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onClose={closeScanner}
      />
      <ConnectionBanner />
    </>
  );
  const panel = (
    <ScannerPanel
      scanner={scanner}
      isCameraDenied={permission === 'denied'}
      onOpenCart={openCart}
      onOpenProduct={openProduct}
    />
  );

  return (
    <ThemeOverride scheme="dark">
      <OverlayHost>
        <ScannerLayout camera={camera} viewfinder={viewfinder} header={header} panel={panel}>
          <CameraPermissionState permission={permission} />
        </ScannerLayout>
        <PickListSheet
          code={scanner.ambiguousCode}
          onChoose={scanner.chooseProduct}
          onClose={scanner.closePickList}
        />
      </OverlayHost>
    </ThemeOverride>
  );
}
