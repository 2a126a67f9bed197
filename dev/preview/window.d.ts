import type { FakeDeviceControls } from '@/dev/fakes/create-fake-device';

declare global {
  interface Window {
    /** Set in the window that runs the app, for the controls panel and for Playwright. */
    deviceControls: FakeDeviceControls;
  }
}
