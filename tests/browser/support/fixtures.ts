import { test as baseTest, expect, type Page } from '@playwright/test';

import type { FakeDeviceState } from '@/dev/fakes/fake-device-state';
import type { Faults } from '@/dev/server/faults';
import { TEST_LOGINS, type TestLogin } from '@/dev/test-logins';
import { DICTIONARIES, selectLanguage, type Dictionary } from '@/lib/i18n/dictionaries';

import { API_URL } from './addresses';

/** Chromium logs every refused or failed request, including those that the app handles. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

function createDeviceDriver(page: Page) {
  return {
    /** The state survives `page.reload()`, which relaunches the app. */
    setState: (changes: Partial<FakeDeviceState>) =>
      page.evaluate((state) => window.deviceControls.store.setState(state), changes),
    async scanCode(code: string) {
      await page.waitForFunction(() => window.deviceControls.isCameraMounted());
      await page.evaluate((value) => window.deviceControls.emitScannedCode(value), code);
    },
  };
}

type Fixtures = {
  openApp: (path?: string) => Promise<void>;
  /** Goes through a first launch up to Home. */
  signIn: (login?: TestLogin) => Promise<void>;
  /** The dictionary of the browser's locale. */
  t: Dictionary;
  device: ReturnType<typeof createDeviceDriver>;
  /** Replaces the server's faults until the test ends. */
  setFaults: (faults: Partial<Faults>) => Promise<void>;
  /** Matches the console errors that a test provokes on purpose. */
  expectedErrorPattern: RegExp | null;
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

  t: ({ locale }, provide) => provide(DICTIONARIES[selectLanguage(locale?.split('-') ?? [])]),

  async signIn({ page, t }, provide) {
    await provide(async (login = TEST_LOGINS.established) => {
      await page.getByRole('button', { name: t.signIn.consent.decline }).click();
      await page.getByLabel(t.signIn.customerNumber).fill(login.customerNumber);
      await page.getByLabel(t.signIn.username).fill(login.username);
      await page.getByLabel(t.signIn.password, { exact: true }).fill(login.password);
      await page.getByRole('button', { name: t.signIn.submit }).click();
      await page.getByRole('tab', { name: t.common.tabs.home }).waitFor();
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

  expectedErrorPattern: [null, { option: true }],

  failOnConsoleError: [
    async ({ page, expectedErrorPattern }, provide) => {
      const errorMessages: string[] = [];
      page.on('pageerror', (error) => errorMessages.push(String(error)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_MESSAGE)) {
          errorMessages.push(message.text());
        }
      });
      await provide();
      expect(errorMessages.filter((message) => !expectedErrorPattern?.test(message))).toEqual([]);
    },
    { auto: true },
  ],
});
