import { test as baseTest, expect, type Page } from '@playwright/test';

import type { FakeDeviceState } from '@/dev/fakes/fake-device-state';
import type { Faults } from '@/dev/server/faults';

import { API_URL } from './addresses';

/** Chromium logs every refused or failed request, including those that the app handles. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

function createDeviceDriver(page: Page) {
  return {
    /** The state survives `page.reload()`, which relaunches the app. */
    setState: (changes: Partial<FakeDeviceState>) =>
      page.evaluate((state) => window.deviceControls.store.setState(state), changes),
    getRecordedCalls: () => page.evaluate(() => window.deviceControls.recorded),
    async scanCode(code: string) {
      await page.waitForFunction(() => window.deviceControls.isCameraMounted());
      await page.evaluate((value) => window.deviceControls.emitScannedCode(value), code);
    },
  };
}

type Fixtures = {
  openApp: (path?: string) => Promise<void>;
  device: ReturnType<typeof createDeviceDriver>;
  /** Replaces the server's faults until the test ends. */
  setFaults: (faults: Partial<Faults>) => Promise<void>;
  failOnConsoleError: void;
};

export const test = baseTest.extend<Fixtures>({
  async openApp({ page, baseURL }, provide) {
    await provide(async (path = '/') => {
      const url = new URL(path, baseURL);
      url.searchParams.set('controls', 'off');
      await page.goto(url.href);
    });
  },

  device: ({ page }, provide) => provide(createDeviceDriver(page)),

  async setFaults({ request }, provide) {
    async function putFaults(faults: Partial<Faults>) {
      await request.put(`${API_URL}/dev/faults`, { data: faults, failOnStatusCode: true });
    }
    await provide(putFaults);
    await putFaults({ mode: 'none', delayMs: 0 });
  },

  failOnConsoleError: [
    async ({ page }, provide) => {
      const errorMessages: string[] = [];
      page.on('pageerror', (error) => errorMessages.push(String(error)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
          errorMessages.push(message.text());
        }
      });
      await provide();
      expect(errorMessages).toEqual([]);
    },
    { auto: true },
  ],
});
