import { fireEvent, render, screen } from '@testing-library/react-native';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
  },
}));

const { ScannerView } = scanner;

it('scans product, carton and drum symbologies', () => {
  render(<ScannerView isTorchOn={false} onCodeScanned={jest.fn()} />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['ean13', 'ean8', 'upc_a', 'code128', 'itf14', 'datamatrix', 'qr'],
  });
});

it('turns the torch on', () => {
  render(<ScannerView isTorchOn onCodeScanned={jest.fn()} />);

  expect(screen.root).toHaveProp('enableTorch', true);
});

it('keeps the GS separators of an Android result', () => {
  const onCodeScanned = jest.fn();
  render(<ScannerView isTorchOn={false} onCodeScanned={onCodeScanned} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '10ABC2112345', raw: '10ABC\u001d2112345' });

  expect(onCodeScanned).toHaveBeenCalledWith('10ABC\u001d2112345');
});

it('reports the data of an iOS result, which has no raw value', () => {
  const onCodeScanned = jest.fn();
  render(<ScannerView isTorchOn={false} onCodeScanned={onCodeScanned} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '9521234543213' });

  expect(onCodeScanned).toHaveBeenCalledWith('9521234543213');
});

it('reads the permission without requesting it', async () => {
  expect(await scanner.getPermission()).toBe('undetermined');
});

it('returns the answer to the permission request', async () => {
  expect(await scanner.requestPermission()).toBe('denied');
});
