import path from 'node:path';

import { DEVICE_MODELS, type DeviceModel } from '@/dev/preview/controls/device-models';
import type { TestLogin } from '@/dev/test-logins';
import { DICTIONARIES } from '@/lib/i18n/dictionaries';
import { test as browserTest } from '@/tests/browser/support/fixtures';

import { createAppDriver, type AppDriver } from './app-driver';
import { translateSeedText } from './german-seed-texts';
import { createNetworkDriver, type NetworkDriver } from './network-driver';
import { waitUntilRendered } from './wait-until-rendered';

export type ScreenshotOptions = { deviceModel: DeviceModel };

type Fixtures = {
  app: AppDriver;
  network: NetworkDriver;
  /** Opens the app and signs in. */
  startSession: (login?: TestLogin) => Promise<void>;
  /** Writes `<project name>/<name>.png`, once `expectedText` is visible and the screen has rendered. */
  captureScreen: (name: string, expectedText?: string) => Promise<void>;
};

/** Runs in the browser. */
function applySafeArea({ topInset, bottomInset }: DeviceModel) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`:root { --safe-area-top: ${topInset}px; --safe-area-bottom: ${bottomInset}px }`);
  document.adoptedStyleSheets.push(styleSheet);
}

export const test = browserTest.extend<ScreenshotOptions & Fixtures>({
  deviceModel: [DEVICE_MODELS.phone, { option: true }],

  viewport: ({ deviceModel }, provide) => provide({ width: deviceModel.width, height: deviceModel.height }),

  async page({ page, deviceModel }, provide) {
    await page.addInitScript(applySafeArea, deviceModel);
    await provide(page);
  },

  async app({ network, page, t }, provide) {
    const isGerman = t === DICTIONARIES.de;
    if (isGerman) await network.transformResponses(translateSeedText);
    await provide(createAppDriver(page, t, isGerman ? translateSeedText : undefined));
  },

  async network({ page }, provide) {
    const network = createNetworkDriver(page);
    await provide(network);
    // Removing a route releases the requests that it holds. They must not reach the server.
    await page.context().setOffline(true);
    await network.clearRoutes();
  },

  async startSession({ openApp, signIn }, provide) {
    await provide(async (login) => {
      await openApp();
      await signIn(login);
    });
  },

  async captureScreen({ page, app, network }, provide, { project }) {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? project.outputDir;
    await provide(async (name, expectedText) => {
      if (expectedText) await app.waitForText(expectedText);
      await waitUntilRendered(page, network);
      const filePath = path.join(outputDirectory, project.name, `${name}.png`);
      await page.screenshot({ path: filePath, animations: 'disabled' });
    });
  },
});
