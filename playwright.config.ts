import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './tests/browser/support/addresses';
import { getChromiumLaunchOptions } from './tests/browser/support/chromium';

const serverOptions = {
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  // The tests share one server and its fault switches.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    { ...serverOptions, command: 'npx tsx tests/browser/support/serve-api.ts', url: `${API_URL}/dev/faults` },
    { ...serverOptions, command: 'npx tsx tests/browser/support/serve-preview.ts', url: PREVIEW_URL },
  ],
});
