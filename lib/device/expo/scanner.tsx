import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerAdapter, ScannerViewProps } from '../device-adapters';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128', 'itf14', 'datamatrix', 'qr'],
};

function ScannerView({ isTorchOn, onCodeScanned }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is a display value that can lack the GS separators. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCodeScanned(raw ?? data)}
    />
  );
}

export const scanner: ScannerAdapter = {
  ScannerView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
