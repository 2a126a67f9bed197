import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';

import { launchApp } from '../support/launch-app';
import { recordRequests } from '../support/request-log';
import { LOOKUP_PATH, openScanner, UNKNOWN_EAN } from '../support/scanner';
import { server } from '../support/test-server';
import { enterText, pressButton } from '../support/user-actions';

const { breaker, cable, connector, sharedEanSecond } = KNOWN_ARTICLES;
const CODE_FIELD = 'EAN or article number';

async function expectProductDetail({ articleNumber }: { articleNumber: string }) {
  await waitFor(() => expect(screen).toHavePathname(`/product/${articleNumber}`));
}

afterEach(() => focusManager.setFocused(undefined));

describe('A lookup', () => {
  it('opens the product of a GS1-128 label', async () => {
    const { scanCode } = await openScanner();

    await scanCode(']C1010952123454321310ABC\u001d2112345');

    await expectProductDetail(connector);
  });

  it('resolves a Digital Link without requesting its URL', async () => {
    const { scanCode } = await openScanner();
    const requests = recordRequests();

    await scanCode(`${server.baseUrl}/01/09521234543213/10/A`);

    await expectProductDetail(connector);
    expect(requests.filter((request) => request.includes(connector.ean))).toEqual([
      'GET /products/by-ean/09521234543213',
    ]);
  });

  it('opens the product in the tab from which the scanner was opened', async () => {
    const { scanCode } = await openScanner({ url: '/catalog' });

    await scanCode(breaker.ean);

    await waitFor(() => expect(screen).toHaveSegments(['(tabs)', '(catalog)', 'product', '[articleNumber]']));
  });

  it('opens a second product once after going back from the first', async () => {
    const { scanCode, emitFrames } = await openScanner();
    await scanCode(breaker.ean);
    await expectProductDetail(breaker);
    act(() => router.back());
    await pressButton('Scan a barcode');
    await screen.findByTestId('camera-scene');

    emitFrames([cable.ean, cable.articleNumber, cable.ean].map((code) => ({ code, offsetMs: 0 })));
    await expectProductDetail(cable);
    act(() => router.back());

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('opens the product chosen from the pick list of a shared EAN', async () => {
    const { scanCode } = await openScanner();
    await scanCode(sharedEanSecond.ean);

    await pressButton(/^Lever connector, 2-way, 6 mm²/);

    await expectProductDetail(sharedEanSecond);
  });

  it('offers manual entry for an unknown code', async () => {
    const { scanCode } = await openScanner();
    await scanCode(UNKNOWN_EAN);
    await screen.findByText('Code not found');

    await enterText(CODE_FIELD, breaker.articleNumber);
    await pressButton('Find product');

    await expectProductDetail(breaker);
  });

  it.each([
    [']C100952123450000000012', 'This is a shipping label'],
    ['9521234543214', 'Wrong check digit'],
  ])('explains %s with "%s"', async (code, title) => {
    const { scanCode } = await openScanner();

    await scanCode(code);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const { scanCode } = await openScanner();
    await server.setFaults({ mode: 'serverError', pathPrefix: LOOKUP_PATH });
    await scanCode(UNKNOWN_EAN);
    await screen.findByText('Lookup failed');
    await server.setFaults({});

    await pressButton('Try again');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('reports its outcome to analytics without the code', async () => {
    const { app, scanCode } = await openScanner();
    app.services.analytics.setConsent(true);

    await scanCode(UNKNOWN_EAN);

    await waitFor(async () => {
      const { items } = await server.erp.get('/integration/analytics/events');
      expect(items.find((event) => event.name === 'codeScanned')?.properties).toEqual({
        outcome: 'notFound',
      });
    });
  });
});

describe('The camera', () => {
  it('is off while Product detail is open', async () => {
    const { app, scanCode } = await openScanner();

    await scanCode(breaker.ean);
    await expectProductDetail(breaker);

    await waitFor(() => expect(app.device.isCameraMounted()).toBe(false));
  });

  it('is off while the app is in the background', async () => {
    const { app } = await openScanner();

    act(() => focusManager.setFocused(false));

    expect(app.device.isCameraMounted()).toBe(false);
  });

  it('turns its torch on', async () => {
    const { app } = await openScanner();

    await pressButton('Turn torch on');

    expect(app.device.isTorchOn()).toBe(true);
  });

  it('links to Settings after the user refuses the permission', async () => {
    const app = await launchApp({ url: '/scanner', device: { cameraPermissionAnswer: 'denied' } });

    await pressButton('Open Settings');

    expect(app.device.recorded.openSettingsCount).toBe(1);
  });

  it('starts when the user returns from granting the permission', async () => {
    const app = await launchApp({ url: '/scanner', device: { cameraPermission: 'denied' } });
    await screen.findByText('Camera access is off');
    act(() => focusManager.setFocused(false));

    app.device.setCameraPermission('granted');
    act(() => focusManager.setFocused(true));

    expect(await screen.findByTestId('camera-scene')).toBeOnTheScreen();
  });
});
