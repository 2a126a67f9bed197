import { expect, type Page } from '@playwright/test';

import type { NetworkDriver } from './network-driver';

/** Lists and sheets measure themselves over several frames. */
const STABLE_FRAME_COUNT = 6;

/** Runs in the browser. */
async function isDocumentStable(frameCount: number) {
  await document.fonts.ready;
  // A lazy image outside the viewport would never complete.
  for (const image of document.images) image.loading = 'eager';
  const initialMarkup = document.body.innerHTML;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
  return document.body.innerHTML === initialMarkup && [...document.images].every((image) => image.complete);
}

/** Waits until responses, fonts and images have loaded and the layout has stopped changing. */
export async function waitUntilRendered(page: Page, network: NetworkDriver) {
  async function isRendered() {
    if (network.countPendingRequests() > 0) return false;
    return (
      (await page.evaluate(isDocumentStable, STABLE_FRAME_COUNT)) && network.countPendingRequests() === 0
    );
  }

  await expect.poll(isRendered, { intervals: [20] }).toBe(true);
}
