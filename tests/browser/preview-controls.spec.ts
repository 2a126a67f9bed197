import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('gives the app the window width of the selected device', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('combobox', { name: 'Device' }).selectOption('Small phone');

  await expect(page.frameLocator('iframe').locator('body')).toHaveCSS('width', '320px');
});

test('remembers that the controls are off', async ({ page, openApp }) => {
  await openApp();

  await page.goto('/');

  expect(await page.evaluate(() => 'deviceControls' in window)).toBe(true);
});

test('keeps the device state across a reload', async ({ page, openApp, device }) => {
  await openApp();
  await device.setState({ biometricType: 'face' });

  await page.goto('/?controls=on');

  await expect(page.getByRole('combobox', { name: 'Enrolled' })).toHaveValue('face');
});

test('resets the device state', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('combobox', { name: 'Permission' }).selectOption('Denied');

  await page.getByRole('button', { name: 'Reset device' }).click();

  await expect(page.getByRole('combobox', { name: 'Permission' })).toHaveValue('undetermined');
});

test('changes one server fault and keeps the others', async ({ page, request, setFaults }) => {
  await setFaults({ delayMs: 500 });
  await page.goto('/');

  await page.getByRole('combobox', { name: 'Server fault' }).selectOption('500 Server error');

  await expect
    .poll(async () => (await request.get(`${API_URL}/dev/faults`)).json())
    .toEqual({ mode: 'serverError', delayMs: 500 });
});
