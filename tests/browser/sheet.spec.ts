import { expect } from '@playwright/test';

import { test } from './support/fixtures';

// Jest runs a mock of the bottom sheet, so these tests cover the real one.
test.beforeEach(async ({ page, openApp, signIn }) => {
  await openApp();
  await signIn();
  await openApp('/search?q=nym');
  await page.getByRole('button', { name: 'Filter' }).click();
});

test('keeps every character that is typed into a sheet', async ({ page }) => {
  const priceField = page.getByRole('dialog').getByRole('textbox').last();

  await priceField.pressSequentially('123.45');

  await expect(priceField).toHaveValue('123.45');
});

test('closes a sheet from its footer', async ({ page }) => {
  await page.getByRole('button', { name: /^Show \d+ results/ }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('opens a sheet again after a tap on the backdrop', async ({ page }) => {
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Filter' }).click();

  await expect(page.getByRole('dialog')).toBeVisible();
});
