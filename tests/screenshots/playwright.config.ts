import { defineConfig, type Project } from '@playwright/test';

import { DEVICE_MODELS } from '@/dev/preview/controls/device-models';
import browserTestConfig from '@/playwright.config';

import type { ScreenshotOptions } from './support/fixtures';

const { phone, smallPhone, tablet, tabletPortrait } = DEVICE_MODELS;

/** Only the `phone` project captures loading, empty, error and offline states. */
const contentOnly = { grep: /@content/ };

const variants: Project<ScreenshotOptions>[] = [
  { name: 'phone', use: { deviceModel: phone } },
  { name: 'dark', ...contentOnly, use: { deviceModel: phone, colorScheme: 'dark' } },
  { name: 'german-320', ...contentOnly, use: { deviceModel: smallPhone, locale: 'de-DE' } },
  { name: 'tablet-landscape', ...contentOnly, use: { deviceModel: tablet, deviceScaleFactor: 1 } },
  { name: 'tablet-portrait', ...contentOnly, use: { deviceModel: tabletPortrait, deviceScaleFactor: 1 } },
];

/** Runs last, so that the orders it places appear in no other screenshot. */
const CHECKOUT_SPEC = 'checkout.spec.ts';

export default defineConfig<ScreenshotOptions>({
  ...browserTestConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: 2,
  use: { ...browserTestConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [browserTestConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
  projects: [
    ...variants.map((variant) => ({ ...variant, testIgnore: CHECKOUT_SPEC })),
    ...variants.map((variant) => ({ ...variant, testMatch: CHECKOUT_SPEC })),
  ],
});
