import { KNOWN_ARTICLES } from '@/dev/seed/known-articles';
import { MAX_ORDER_LINE_COUNT } from '@/domain/limits';
import { removeScan } from '@/lib/scanner/scan-actions';

import { server } from '../support/test-server';
import { addProductToCart, startSession } from '../support/test-services';

const { breaker, cable, connector, sharedEanFirst } = KNOWN_ARTICLES;
const BRANCH_ID = 'kassel';
const CONNECTOR_CARTON_GTIN = '19521234543210';

async function startSessionWithCachedDetail({ articleNumber }: { articleNumber: string }) {
  const services = await startSession();
  const product = await services.api.get('/products/{articleNumber}', { path: { articleNumber } });
  services.queryClient.setQueryData(['product', articleNumber], product);
  return services;
}

async function startSessionWithPendingScan(code: string) {
  const services = await startSession();
  await server.setFaults({ mode: 'offline' });
  await services.scans.captureCode(code, BRANCH_ID);
  await services.scans.retryScan(code);
  await server.setFaults({});
  return services;
}

afterEach(() => jest.useRealTimers());

describe('Looking up a code', () => {
  it.each([
    ['an EAN-8', '95204154', '10320415'],
    ['an 8-digit article number', '10231150', '10231150'],
    ['a UPC-A with 12 digits', '401041001009', '10410010'],
    ['a UPC-A with 13 digits', '0401041001009', '10410010'],
    ['a UPC-A with 14 digits', '00401041001009', '10410010'],
    ['a carton that the catalog does not list', CONNECTOR_CARTON_GTIN, '10320413'],
  ])('finds the product of %s', async (_description, code, articleNumber) => {
    const { scans } = await startSession();

    const result = await scans.lookUpCode(code, BRANCH_ID);

    expect(result).toMatchObject({ outcome: 'found', product: { articleNumber } });
  });
});

describe('Capturing a code', () => {
  it('finds a cached product detail by any form of its GTIN while offline', async () => {
    const { scans } = await startSessionWithCachedDetail(cable);
    await server.setFaults({ mode: 'offline' });

    const result = await scans.captureCode(`0${cable.ean}`, BRANCH_ID);

    expect(result).toMatchObject({ outcome: 'added', product: { articleNumber: '10231150' } });
  });

  it('finds the product of an earlier carton scan while offline', async () => {
    const { scans, queryClient } = await startSession();
    await scans.lookUpCode(CONNECTOR_CARTON_GTIN, BRANCH_ID);
    await queryClient.invalidateQueries();
    await server.setFaults({ mode: 'offline' });

    const result = await scans.captureCode(CONNECTOR_CARTON_GTIN, BRANCH_ID);

    expect(result).toMatchObject({ outcome: 'added', product: { articleNumber: '10320413' } });
  });

  it('reports a shared EAN although the detail of only one product is cached', async () => {
    const { scans } = await startSessionWithCachedDetail(sharedEanFirst);
    // Fake timers disable the response timeout, which CPU load could otherwise trigger.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    const result = await scans.captureCode(sharedEanFirst.ean, BRANCH_ID);

    expect(result.outcome).toBe('ambiguous');
  });

  it('refuses a new code once 1,000 are unresolved', async () => {
    const { scans, cartStore } = await startSession();
    const codes = Array.from({ length: 1000 }, (_, index) => String(index));
    cartStore.setState({ scans: codes.map((code) => ({ code, packCount: 1, status: 'notFound' })) });
    await server.setFaults({ mode: 'offline' });

    const result = await scans.captureCode(cable.ean, BRANCH_ID);

    expect(result.outcome).toBe('queueFull');
  });
});

describe('A pending scan', () => {
  it('is added once however often it is retried', async () => {
    const { scans, cartStore } = await startSessionWithPendingScan(connector.ean);

    await Promise.all([scans.retryScan(connector.ean), scans.retryScan(connector.ean)]);

    expect(cartStore.getState().lines).toMatchObject([{ qty: 50 }]);
  });

  it('becomes a cart line in one write', async () => {
    const { scans, cartStore } = await startSessionWithPendingScan(connector.ean);
    const entryCounts = new Set<number>();
    cartStore.subscribe((cart) => entryCounts.add(cart.lines.length + cart.scans.length));

    await scans.retryScan(connector.ean);

    expect(cartStore.getState().scans).toEqual([]);
    expect([...entryCounts]).toEqual([1]);
  });

  it('is not added if the user removes it during its lookup', async () => {
    const { scans, cartStore, queryClient } = await startSessionWithPendingScan(connector.ean);
    queryClient.getQueryCache().subscribe(() => removeScan(cartStore, connector.ean));

    await scans.retryScan(connector.ean);

    expect(cartStore.getState().lines).toEqual([]);
  });

  it('is kept if the cart is full', async () => {
    const services = await startSession();
    await addProductToCart(services, breaker, 1);
    services.cartStore.setState(({ lines }) => ({
      lines: lines.flatMap((line) =>
        Array.from({ length: MAX_ORDER_LINE_COUNT }, (_, index) => ({ ...line, id: String(index) })),
      ),
      scans: [{ code: connector.ean, packCount: 2, status: 'pending' }],
    }));

    await services.scans.retryScan(connector.ean);

    expect(services.cartStore.getState().scans).toMatchObject([{ packCount: 2, status: 'cartFull' }]);
  });
});
