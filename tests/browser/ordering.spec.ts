import { expect } from '@playwright/test';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { test } from './support/fixtures';

const { cable } = KNOWN_ARTICLES;

test('leads from the first launch to a placed order', async ({ page, openApp, signIn }) => {
  await openApp();
  await signIn();

  await page.getByRole('button', { name: 'Search products' }).click();
  await page.getByRole('searchbox').pressSequentially('norkab nym 3x1,5');
  await page.getByRole('button', { name: cable.articleNumber }).click();
  await page.getByRole('textbox', { name: 'Quantity of' }).fill('120');
  await page.getByRole('button', { name: 'Add to cart · €102.60' }).click();
  await page.getByRole('tab', { name: 'Cart, 1 item' }).click();
  await page.getByRole('radio', { name: 'Pickup in Kassel' }).click();
  await page.getByRole('button', { name: 'Continue to checkout' }).click();
  await page.getByRole('textbox', { name: 'Reference' }).fill('K-1042');
  await page.getByRole('button', { name: 'Place order' }).click();

  await expect(page.getByRole('heading', { name: 'Order placed' })).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: 'K-1042' })).toContainText('€102.60');
});

test('opens a deep link after the sign-in that it required', async ({ page, openApp, signIn }) => {
  await openApp(`/product/${cable.articleNumber}`);

  await signIn();

  await expect(page.getByRole('heading', { name: cable.name })).toBeVisible();
});
