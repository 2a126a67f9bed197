import { act, screen } from '@testing-library/react-native';

import { launchApp } from './launch-app';
import { server } from './test-server';
import { getUserServices } from './test-services';
import { pressButton } from './user-actions';

export const UNKNOWN_EAN = '9520000000011';
export const LOOKUP_PATH = '/products/by-ean';

/** Launches the app and opens the scanner from the screen at `options.url`. */
export async function openScanner(options: Parameters<typeof launchApp>[0] = {}) {
  const app = await launchApp(options);
  await pressButton('Scan a barcode');
  await screen.findByTestId('camera-scene');

  function emitCode(code: string) {
    act(() => {
      app.device.emitScannedCode(code);
    });
  }

  /** Shows `code` to the camera after a pause that lets any earlier code count again. */
  async function scanCode(code: string) {
    await server.advanceClock(2000);
    emitCode(code);
  }

  /** Emits each frame at its offset from now, without waiting in real time. */
  function emitFrames(frames: { code: string; offsetMs: number }[]) {
    const startTimeMs = server.clock.now().getTime();
    const clockSpy = jest.spyOn(server.clock, 'now');
    for (const { code, offsetMs } of frames) {
      clockSpy.mockReturnValue(new Date(startTimeMs + offsetMs));
      emitCode(code);
    }
    clockSpy.mockRestore();
  }

  function getCartQuantities() {
    const { lines } = getUserServices(app.services).cartStore.getState();
    return Object.fromEntries(lines.map((line) => [line.articleNumber, line.qty]));
  }

  return { app, scanCode, emitFrames, getCartQuantities };
}
