import { describe, expect, it } from 'vitest';
import { BREAKER, CABLE, getBody, importProducts, startSeededServer } from '../support/builders';

describe('GET /categories', () => {
  it('lists each category with its parent, path, product count and image', async () => {
    const server = await startSeededServer();
    await importProducts(server, [
      { ...BREAKER, categoryPath: 'Protection > Breakers' },
      { ...CABLE, categoryPath: 'Protection' },
    ]);

    const { items } = await getBody(server.client, '/categories');

    expect(items).toEqual([
      {
        id: '1',
        parentId: null,
        name: 'Protection',
        path: ['Protection'],
        productCount: 2,
        imageUrl: '/media/breaker.png',
      },
      {
        id: '2',
        parentId: '1',
        name: 'Breakers',
        path: ['Protection', 'Breakers'],
        productCount: 1,
        imageUrl: '/media/breaker.png',
      },
    ]);
  });

  it('omits a category whose products are all discontinued', async () => {
    const server = await startSeededServer();
    await importProducts(server, [{ ...BREAKER, categoryPath: 'Protection', isDiscontinued: 'true' }]);

    const { items } = await getBody(server.client, '/categories');

    expect(items).toEqual([]);
  });
});
